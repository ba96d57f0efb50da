import { createStore } from 'zustand/vanilla';
import { createCallDirectory } from './directory.js';
import { createParticipation } from './participation.js';

/**
 * State: `{byId, incomingId, joiningId, current}`. `incomingId` is the call that rings for this
 * person, and `joiningId` the call or conversation that this device is on its way into. `current`
 * is `{callId, status, muted, speaker}` once it is in.
 */
export function addCalls(workspace) {
    const { lifecycle, platform, realtime } = workspace;
    const store = createStore(() => ({
        byId: {},
        incomingId: null,
        joiningId: null,
        current: null,
    }));
    const directory = createCallDirectory(workspace, store);
    const participation = createParticipation(workspace, store, directory);
    let soundingId = null;

    function silence() {
        if (soundingId) platform.ringer.stop();
        soundingId = null;
    }

    // The sound follows the push, not the ring, so that quiet hours and settings silence it.
    realtime.on('push:new', ({ itemId }) => {
        const { byId, incomingId, current } = store.getState();
        if (itemId !== incomingId || current || soundingId) return;
        soundingId = itemId;
        platform.ringer.start(Math.ceil(directory.ringLeft(byId[itemId]) / 1000));
    });
    store.subscribe(
        ({ incomingId, current }) => (current || incomingId !== soundingId) && silence(),
    );
    lifecycle.on('stop', silence);

    workspace.calls = {
        ...store,
        ...participation,
        load: directory.load,
        /** The ringtone must have let go of the audio before the call takes it. */
        join(callId) {
            silence();
            return participation.join(callId);
        },
        leave(callId) {
            directory.markDeclined(callId);
            return participation.leave(callId);
        },
    };
}

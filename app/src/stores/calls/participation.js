import { isLive, RECONNECT_MS } from '../../../../domain/calls.js';
import { conflict, offline, OFFLINE, Refusal } from '../../../../domain/errors.js';
import { createAudioLink } from './audioLink.js';

export const MICROPHONE_DENIED = 'MICROPHONE_DENIED';

/** Keeps `current` and `joiningId` of the calls store: this device's part in a call, of which it has one at most. */
export function createParticipation({ realtime, lifecycle, platform }, store, directory) {
    const { callAudio, permissions } = platform;
    const owedHangUps = new Set();
    let session = null;
    let dropTimer;

    const current = () => store.getState().current;
    const update = (changes) => store.setState({ current: { ...current(), ...changes } });

    function release() {
        clearTimeout(dropTimer);
        const ending = session;
        session = null;
        store.setState({ current: null });
        return ending?.link.close();
    }

    async function openMicrophone() {
        if (!(await permissions.request('microphone'))) {
            throw new Refusal(0, MICROPHONE_DENIED, 'Calls need access to the microphone');
        }
        return callAudio.open().catch(() => {
            throw conflict('The microphone could not be started. Is another app using it?');
        });
    }

    async function enter(event, payload) {
        if (!realtime.isConnected()) throw offline();
        if (store.getState().joiningId || session) throw conflict('Hang up your other call first');
        store.setState({ joiningId: payload.callId ?? payload.conversationId });
        let audio;
        try {
            audio = await openMicrophone();
            const call = await realtime.ask(event, payload);
            const callId = call.id;
            const onStatus = (status) => update({ status });
            session = { audio, link: createAudioLink({ realtime, audio, callId, onStatus }) };
            owedHangUps.delete(callId);
            update({ callId, muted: false, speaker: audio.begin(callId) });
            session.link.connect();
            directory.apply(call);
            return callId;
        } catch (error) {
            await (session ? release() : audio?.close());
            throw error;
        } finally {
            store.setState({ joiningId: null });
        }
    }

    /** If the server cannot be told now, it is told when the connection returns. */
    async function leave(callId) {
        if (current()?.callId === callId) release();
        owedHangUps.add(callId);
        try {
            directory.apply(await realtime.ask('call:leave', { callId }));
        } catch (error) {
            if (error.code === OFFLINE) return;
        }
        owedHangUps.delete(callId);
    }

    const announceMute = () => {
        const { callId, muted } = current();
        realtime.tell('call:mute', { callId, muted });
    };

    async function resume() {
        const resuming = session;
        try {
            directory.apply(
                await realtime.ask('call:join', { callId: current().callId, resume: true }),
            );
        } catch (error) {
            if (session === resuming && error.code !== OFFLINE) release();
            return;
        }
        if (session !== resuming) return;
        clearTimeout(dropTimer);
        session.isDropped = false;
        announceMute();
        if (current().status !== 'connected') session.link.connect();
    }

    realtime.on('connect', () => {
        owedHangUps.forEach(leave);
        if (session) resume();
    });
    realtime.on('disconnect', () => {
        if (!session || session.isDropped) return;
        session.isDropped = true;
        dropTimer = setTimeout(() => leave(current().callId), RECONNECT_MS);
    });
    realtime.on('call:unseated', ({ callId }) => current()?.callId === callId && release());
    store.subscribe(({ byId }) => {
        const call = session && byId[current()?.callId];
        if (call && !isLive(call)) release();
    });
    lifecycle.on('stop', release);

    return {
        /** Each of these two resolves with the call's id. */
        start: (conversationId) => enter('call:start', { conversationId }),
        join: (callId) => enter('call:join', { callId }),
        leave,
        setMuted(muted) {
            session.audio.setMuted(muted);
            update({ muted });
            announceMute();
        },
        setSpeaker(speaker) {
            session.audio.setSpeaker(speaker);
            update({ speaker });
        },
        retryAudio: () => session.link.connect(),
    };
}

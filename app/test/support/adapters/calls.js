import { answerTo } from '../../../../server/test/support/sdp.js';
import { createPresses } from '../../../src/platform/notifications/presses.js';

function testNotifier() {
    const presses = createPresses();
    const shown = new Map();
    return {
        show: async (notification) => void shown.set(notification.id, notification),
        dismiss: async (id) => void shown.delete(id),
        dismissAll: async () => shown.clear(),
        onPress: presses.listen,
        list: () => [...shown.values()].map(({ title, body }) => ({ title, body })),
        tap: (id) => presses.report(shown.get(id).data),
    };
}

/** A microphone with no sound. Its link to the server ends as `outcome` says. */
function testCallAudio() {
    const callAudio = {
        outcome: 'connected',
        isOpen: false,
        async open() {
            callAudio.isOpen = true;
            let report;
            return {
                begin: () => false,
                async answer(offer, onState) {
                    report = onState;
                    return answerTo(offer);
                },
                connectTo: async () => report(callAudio.outcome),
                setMuted() {},
                setSpeaker() {},
                close: () => void (callAudio.isOpen = false),
            };
        },
    };
    return callAudio;
}

function testRinger() {
    const ringer = {
        isRinging: false,
        start: () => void (ringer.isRinging = true),
        stop: () => void (ringer.isRinging = false),
    };
    return ringer;
}

export const testCallAdapters = () => ({
    callAudio: testCallAudio(),
    notifier: testNotifier(),
    ringer: testRinger(),
});

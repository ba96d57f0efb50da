import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';
import { display } from '../notifications/notifier.js';

// Android takes the microphone from an app in the background, unless a service like this runs.
// iOS needs only the audio background mode.
const NEEDS_SERVICE = Platform.OS === 'android';

// The service's task also keeps the app's timers running, for as long as it has not finished.
let finishTask;
notifee.registerForegroundService(() => new Promise((resolve) => (finishTask = resolve)));

const startService = (callId) =>
    display(
        {
            id: 'ongoing-call',
            title: 'Call in progress',
            body: 'Tap to return to the call',
            data: { type: 'call', itemId: callId },
            channel: {
                id: 'ongoing-call',
                name: 'Call in progress',
                importance: AndroidImportance.LOW,
            },
        },
        {
            asForegroundService: true,
            autoCancel: false,
            foregroundServiceTypes: [
                AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
            ],
        },
    );

/** Puts the phone in call mode: the earpiece or a headset, and the screen dark at the ear. */
export function openAudioRoute(callId) {
    InCallManager.start({ media: 'audio' });
    const service = NEEDS_SERVICE && startService(callId).catch((error) => console.warn(error));

    return {
        startsOnSpeaker: false,
        /** The library plays every received track by itself. */
        play() {},
        // Null hands the choice back to the phone; false would force the earpiece over a headset.
        setSpeaker: (on) => InCallManager.setForceSpeakerphoneOn(on || null),
        async close() {
            InCallManager.stop();
            if (service) await service.then(() => notifee.stopForegroundService());
            finishTask?.();
        },
    };
}

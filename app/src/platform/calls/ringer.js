import InCallManager from 'react-native-incall-manager';

const VIBRATION = [0, 700, 900, 700, 900, 700];

/** The phone's own ringtone. Android stops it after `seconds` even if the app's timers sleep. */
export const ringer = {
    start: (seconds) => InCallManager.startRingtone('_DEFAULT_', VIBRATION, 'default', seconds),
    stop: () => InCallManager.stopRingtone(),
};

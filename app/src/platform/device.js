import { Platform } from 'react-native';
import Config from 'react-native-config';

export const device = {
    name: Platform.OS === 'ios' ? 'iPhone or iPad' : `Android (${Platform.constants.Model})`,
    platform: Platform.OS,
    defaultServerUrl: Config.SERVER_URL ?? '',
    now: () => Date.now(),
    /** Whether another copy of the app takes over for this server. A phone serves them all. */
    handOverTo: () => false,
};

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default it probes an outside host. Our own requests tell whether our server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const presence = {
    isInFront: () => AppState.currentState === 'active',
    onForegroundChange(listener) {
        const subscription = AppState.addEventListener('change', (state) =>
            listener(state === 'active'),
        );
        return () => subscription.remove();
    },
    onNetworkChange: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};

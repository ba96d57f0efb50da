import { BackHandler } from 'react-native';

/** Takes over Android's back button until the returned function is called. The latest taker wins. */
export function takeBackButton(onBack) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
    });
    return () => subscription.remove();
}

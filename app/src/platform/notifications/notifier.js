import { Platform } from 'react-native';
import notifee, { AndroidImportance, EventType } from 'react-native-notify-kit';
import { colors } from '../../theme/colors.js';
import { createPresses } from './presses.js';

const presses = createPresses();

async function onEvent({ type, detail }) {
    if (type === EventType.PRESS) presses.report(detail.notification?.data);
}

// As the bundle loads, since Android may start it for such an event alone.
notifee.onBackgroundEvent(onEvent);

// Not as the bundle loads, when the native module may not be there yet.
let isListening = false;
function listenToSystem() {
    if (isListening) return;
    isListening = true;
    notifee.onForegroundEvent(onEvent);
    notifee.getInitialNotification().then((first) => presses.report(first?.notification.data));
}

// Android reads a notification's text as HTML.
const asText = (text) =>
    Platform.OS === 'android'
        ? text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`)
        : text;

/** Shows a notification. `channel` is `{id, name, importance?}`, as Android's settings list it. */
export async function display({ id, title, body, data, channel }, android) {
    const channelId = await notifee.createChannel({
        importance: AndroidImportance.HIGH,
        sound: 'default',
        ...channel,
    });
    await notifee.displayNotification({
        id,
        title: asText(title),
        body: asText(body),
        data,
        android: {
            channelId,
            smallIcon: 'ic_notification',
            color: colors.primary,
            pressAction: { id: 'default' },
            ...android,
        },
        ios: { sound: 'default' },
    });
}

export const notifier = {
    /** Replaces the notification with the same `id`. `data` comes back when it is tapped. */
    show: (notification) => display(notification),
    dismiss: (id) => notifee.cancelDisplayedNotification(id),
    dismissAll: () => notifee.cancelDisplayedNotifications(),
    onPress(listener) {
        listenToSystem();
        return presses.listen(listener);
    },
};

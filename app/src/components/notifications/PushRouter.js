import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWorkspace } from '../../hooks/useWorkspace.js';

const SCREENS = {
    message: 'Conversation',
    call: 'Call',
    task_assigned: 'Task',
    approval_needed: 'Request',
    request_decided: 'Request',
    signature_needed: 'Sign',
};

/** Opens the item of a tapped notification, and keeps the tray told which item is on screen. */
export const PushRouter = () => {
    const navigation = useNavigation();
    const { push, notifications } = useWorkspace();

    useEffect(() => {
        function report() {
            const { name, params } = navigation.getCurrentRoute() ?? {};
            notifications.setOnScreen(Object.values(SCREENS).includes(name) ? params.id : null);
        }
        report();
        return navigation.addListener('state', report);
    }, [navigation, notifications]);

    useEffect(
        () =>
            push.onOpen(({ type, itemId }) => {
                if (Object.keys(SCREENS).includes(type))
                    navigation.navigate(SCREENS[type], { id: itemId });
            }),
        [navigation, push],
    );
    return null;
};

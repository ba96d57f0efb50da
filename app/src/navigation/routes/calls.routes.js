import { CallOverlay } from '../../components/calls/CallOverlay.js';
import { PushRouter } from '../../components/notifications/PushRouter.js';
import { CallScreen } from '../../screens/calls/CallScreen.js';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen.js';

export const callRoutes = [
    { name: 'Call', path: 'calls/:id', component: CallScreen },
    { name: 'NotificationSettings', path: 'notifications', component: NotificationSettingsScreen },
    { overlay: CallOverlay },
    { overlay: PushRouter },
];

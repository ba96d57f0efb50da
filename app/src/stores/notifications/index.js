import { createPushService } from '../../services/push.service.js';
import { keepRegistered } from './registration.js';
import { createSettingsStore } from './settings.js';
import { createTray } from './tray.js';

export function addNotifications(workspace) {
    workspace.push = createPushService(workspace);
    keepRegistered(workspace);
    workspace.notifications = { ...createSettingsStore(workspace), ...createTray(workspace) };
}

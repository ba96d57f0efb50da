import { syncRecords } from '../sync/records.js';
import { forgetDevices } from './devices.js';
import { defineGatewayJob } from './gateway.js';
import { readNotificationSettings } from './settings.js';

export function setup(context) {
    context.hooks.add('sessions:ended', forgetDevices);
    defineGatewayJob(context);
    syncRecords(context, 'notificationSettings', async (db, actor) => [
        { id: 'own', ...(await readNotificationSettings(db, actor)) },
    ]);
}

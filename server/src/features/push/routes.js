import { queuedWriteFields } from '../../../../domain/fields.js';
import { deviceRegistration, settingsChange } from '../../../../domain/notifications.js';
import { registerDevice } from './devices.js';
import { changeNotificationSettings, readNotificationSettings } from './settings.js';

export function routes(app, context) {
    app.post(
        '/devices',
        { schema: { summary: 'Register this sign-in for push', body: deviceRegistration } },
        ({ actor, body }) => registerDevice(context, actor, body),
    );
    app.get(
        '/notification-settings',
        { schema: { summary: 'Your notification settings' } },
        ({ actor }) => readNotificationSettings(context.db, actor),
    );
    app.patch(
        '/notification-settings',
        {
            schema: {
                summary: 'Change your notification settings',
                body: settingsChange.extend(queuedWriteFields),
            },
        },
        ({ actor, body }) => changeNotificationSettings(context, actor, body),
    );
}

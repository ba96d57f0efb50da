import { profileChanges } from '../../../../domain/accounts.js';
import { changeProfile } from './changeProfile.js';

export function routes(app, context) {
    app.patch(
        '/me',
        { schema: { summary: 'Change your own phone or picture', body: profileChanges } },
        ({ actor, body }) => changeProfile(context, actor, body),
    );
}

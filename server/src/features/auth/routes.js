import { z } from 'zod';
import { credentials, passwordChange, passwordConfirmation } from '../../../../domain/accounts.js';
import { idParams, pageQuery, text } from '../../../../domain/fields.js';
import { endOwnSession, listOwnSessions } from './devices.js';
import { changePassword, confirmPassword } from './ownPassword.js';
import { refreshSession, signOut } from './sessions.js';
import { signIn } from './signIn.js';

const deviceName = text('Device name', { max: 100 }).default('Unnamed device');
const withRefreshToken = z.object({ refreshToken: z.string().max(500) });

export function routes(app, context) {
    const config = { public: true };

    app.post(
        '/auth/login',
        { config, schema: { summary: 'Sign in', body: credentials.extend({ deviceName }) } },
        ({ body }) => signIn(context, body),
    );
    app.post(
        '/auth/refresh',
        { config, schema: { summary: 'Renew both tokens', body: withRefreshToken } },
        ({ body }) => refreshSession(context, body.refreshToken),
    );
    app.post(
        '/auth/logout',
        { config, schema: { summary: 'Sign this device out', body: withRefreshToken } },
        ({ body }) => signOut(context, body.refreshToken).then(() => ({})),
    );
    app.post(
        '/auth/password',
        {
            config: { beforePasswordChange: true },
            schema: {
                summary: 'Change your password; signs out other devices',
                body: passwordChange,
            },
        },
        ({ actor, body }) => changePassword(context, actor, body).then(() => ({})),
    );
    app.post(
        '/auth/confirm',
        { schema: { summary: 'Confirm your password before signing', body: passwordConfirmation } },
        ({ actor, body }) => confirmPassword(context, actor, body.password),
    );
    app.get(
        '/auth/sessions',
        { schema: { summary: 'Your signed-in devices', querystring: pageQuery } },
        ({ actor, query }) => listOwnSessions(context, actor, query),
    );
    app.delete(
        '/auth/sessions/:id',
        { schema: { summary: 'Sign one of your devices out', params: idParams } },
        ({ actor, params }) => endOwnSession(context, actor, params.id).then(() => ({})),
    );
}

import { accountChanges, newAccount, passwordReset } from '../../../../domain/accounts.js';
import { idParams, pageQuery } from '../../../../domain/fields.js';
import { changeAccount, issueAccount, resetPassword } from './accounts.js';
import { listAudit } from './audit.js';
import { getColleague, listColleagues } from './directory.js';

export function routes(app, context) {
    app.get(
        '/users',
        { schema: { summary: 'The directory', querystring: pageQuery } },
        ({ actor, query }) => listColleagues(context, actor, query),
    );
    app.get(
        '/users/:id',
        { schema: { summary: 'One colleague', params: idParams } },
        ({ actor, params }) => getColleague(context.db, actor, params.id),
    );
    app.post(
        '/users',
        { schema: { summary: 'Issue an account (admins)', body: newAccount } },
        ({ actor, body }) => issueAccount(context, actor, body),
    );
    app.patch(
        '/users/:id',
        {
            schema: {
                summary: 'Change, disable or enable an account (admins)',
                params: idParams,
                body: accountChanges,
            },
        },
        ({ actor, params, body }) => changeAccount(context, actor, params.id, body),
    );
    app.post(
        '/users/:id/password',
        { schema: { summary: 'Reset a password (admins)', params: idParams, body: passwordReset } },
        ({ actor, params, body }) => resetPassword(context, actor, params.id, body.password),
    );
    app.get(
        '/audit',
        { schema: { summary: 'What admins did, newest first (admins)', querystring: pageQuery } },
        ({ actor, query }) => listAudit(context, actor, query),
    );
}

import { id, idParams, pageQuery } from '../../../../domain/fields.js';
import { ending, newFlow, savedSignature, signature } from '../../../../domain/signing.js';
import { getFlow, listFlows } from './access.js';
import { cancel, decline } from './ending.js';
import { saveSignature } from './savedSignatures.js';
import { sign } from './sign.js';
import { startFlow } from './start.js';

export function routes(app, context) {
    app.get(
        '/signature-flows',
        {
            schema: {
                summary: "Your signing flows, or one file's, newest first",
                querystring: pageQuery.extend({ fileId: id.optional() }),
            },
        },
        ({ actor, query }) => listFlows(context, actor, query),
    );
    app.post(
        '/signature-flows',
        { schema: { summary: 'Ask for signatures on a PDF', body: newFlow } },
        ({ actor, body }) => startFlow(context, actor, body),
    );
    app.get(
        '/signature-flows/:id',
        { schema: { summary: 'A signing flow with its trail', params: idParams } },
        ({ actor, params }) => getFlow(context.db, actor, params.id),
    );

    for (const [action, summary, body, work] of [
        ['sign', 'Sign, when it is your turn', signature, sign],
        ['decline', 'Decline to sign, which ends the flow', ending, decline],
        ['cancel', 'Cancel a flow that you started', ending, cancel],
    ]) {
        app.post(
            `/signature-flows/:id/${action}`,
            { schema: { summary, params: idParams, body } },
            (request) => work(context, request.actor, request.params.id, request.body),
        );
    }

    app.put(
        '/me/signature',
        { schema: { summary: 'Save or remove your signature', body: savedSignature } },
        ({ actor, body }) => saveSignature(context, actor, body),
    );
}

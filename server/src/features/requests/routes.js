import { z } from 'zod';
import { id, idParams, pageQuery } from '../../../../domain/fields.js';
import { decision, REQUEST_STATUSES, requestDetails } from '../../../../domain/requests.js';
import { getRequest, listRequests } from './access.js';
import { decideRequest, withdrawRequest } from './decide.js';
import { createRequest, removeDraft, rewriteDraft } from './submit.js';

const requestQuery = pageQuery.extend({
    requesterId: id.optional(),
    currentApproverId: id.optional(),
    status: z.enum(REQUEST_STATUSES).optional(),
});

export function routes(app, context) {
    app.get(
        '/requests',
        { schema: { summary: 'Requests made by or put to the caller', querystring: requestQuery } },
        ({ actor, query }) => listRequests(context, actor, query),
    );
    app.get(
        '/requests/:id',
        { schema: { summary: 'One request', params: idParams } },
        ({ actor, params }) => getRequest(context.db, actor, params.id),
    );
    app.post(
        '/requests',
        { schema: { summary: 'Submit a request, or save it as a draft', body: requestDetails } },
        ({ actor, body }) => createRequest(context, actor, body),
    );
    app.put(
        '/requests/:id',
        {
            schema: {
                summary: 'Replace a draft, and submit it unless it stays a draft',
                params: idParams,
                body: requestDetails,
            },
        },
        ({ actor, params, body }) => rewriteDraft(context, actor, params.id, body),
    );
    app.delete(
        '/requests/:id',
        { schema: { summary: 'Delete a draft', params: idParams } },
        ({ actor, params }) => removeDraft(context, actor, params.id),
    );
    app.post(
        '/requests/:id/decision',
        { schema: { summary: 'Approve or reject a step', params: idParams, body: decision } },
        ({ actor, params, body }) => decideRequest(context, actor, params.id, body),
    );
    app.post(
        '/requests/:id/withdraw',
        { schema: { summary: 'Withdraw a pending request', params: idParams } },
        ({ actor, params }) => withdrawRequest(context, actor, params.id),
    );
}

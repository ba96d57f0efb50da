import { idParams, pageQuery } from '../../../../domain/fields.js';
import { findCall, listLiveCalls } from './access.js';
import { toCall } from './records.js';

export function routes(app, { db }) {
    app.get(
        '/calls',
        { schema: { summary: 'Live calls in your conversations', querystring: pageQuery } },
        async ({ actor, query }) => {
            const { items, nextCursor } = await listLiveCalls(db, actor, query);
            return { items: items.map(toCall), nextCursor };
        },
    );
    app.get(
        '/calls/:id',
        { schema: { summary: 'A call', params: idParams } },
        ({ actor, params }) => findCall(db, actor, params.id).then(toCall),
    );
}

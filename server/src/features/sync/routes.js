import { z } from 'zod';
import { pullChanges } from './pull.js';

const cursor = z.object({ epoch: z.string(), at: z.unknown() }).nullable();

export function routes(app, context) {
    app.post(
        '/sync',
        {
            schema: {
                summary: 'What a device lacks, for each source that it names',
                body: z.object({ cursors: z.record(z.string(), cursor) }),
            },
        },
        ({ actor, body }) => pullChanges(context, actor, body.cursors),
    );
}

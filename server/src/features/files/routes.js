import { z } from 'zod';
import { idParams } from '../../../../domain/fields.js';
import { newFile, versionInUrl } from '../../../../domain/files.js';
import { getFile, getFileVersion } from './access.js';
import { createFile } from './fromUpload.js';
import { sendBlob } from './send.js';
import { createTusHandler } from './tus.js';

const contentQuery = z.object({
    version: versionInUrl.optional(),
    intent: z.enum(['open', 'download']).default('open'),
});

function uploadRoutes(app, context) {
    const tus = createTusHandler(context);
    // Bodies are left unread here, to be streamed.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', (_request, _body, done) => done(null));

    const ofUpload = (summary) => ({ schema: { summary, params: idParams } });
    app.post('/uploads', { schema: { summary: 'Start an upload (tus 1.0)' } }, tus);
    app.head('/uploads/:id', ofUpload('How much of an upload has arrived (tus 1.0)'), tus);
    app.patch('/uploads/:id', ofUpload('Continue an upload (tus 1.0)'), tus);
    app.delete('/uploads/:id', ofUpload('Cancel an upload (tus 1.0)'), tus);
}

export function routes(app, context) {
    const { db, hooks } = context;
    app.register(async (scope) => uploadRoutes(scope, context));

    app.post(
        '/files',
        { schema: { summary: 'Make a file of a finished upload', body: newFile } },
        ({ actor, body }) => createFile(context, actor, body),
    );
    app.get(
        '/files/:id',
        { schema: { summary: 'One file, of any purpose', params: idParams } },
        ({ actor, params }) => getFile(context, db, actor, params.id),
    );
    app.get(
        '/files/:id/content',
        {
            schema: {
                summary: "A file's bytes, whole or by Range",
                params: idParams,
                querystring: contentQuery,
            },
        },
        async (request, reply) => {
            const { actor, method, params, query } = request;
            const file = await getFileVersion(context, db, actor, params.id, query.version);
            if (method === 'GET') await hooks.run('file:served', actor, file, query.intent);
            return sendBlob(context, request, reply, file);
        },
    );
}

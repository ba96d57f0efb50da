import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { Refusal } from '../../../../domain/errors.js';

const BUILD = fileURLToPath(new URL('../../../../app/dist/', import.meta.url));
const OPEN = { config: { public: true }, schema: { hide: true } };

export async function serveBrowserApp(app) {
    await app.register(fastifyStatic, { root: BUILD, serve: false, suppressWarning: true });

    app.get('/', OPEN, (_request, reply) => reply.redirect('/app/'));
    app.get('/app', OPEN, (_request, reply) => reply.redirect('/app/'));
    app.get('/app/*', OPEN, (request, reply) => {
        if (!existsSync(path.join(BUILD, 'index.html'))) {
            throw new Refusal(404, 'NOT_BUILT', 'The browser app is not built. Run npm run build.');
        }
        const file = request.params['*'];
        // Any address without an extension is a screen, which the app itself finds.
        if (!path.extname(file)) return reply.sendFile('index.html');
        const isNamedByContent = file.startsWith('assets/');
        return reply.sendFile(file, isNamedByContent ? { maxAge: '1y', immutable: true } : {});
    });
}

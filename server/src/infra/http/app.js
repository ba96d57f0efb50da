import Fastify, { LogController } from 'fastify';
import helmet from 'helmet';
import { parseInput, Refusal } from '../../../../domain/errors.js';
import { MAX_JSON_BYTES } from '../../../../domain/limits.js';
import { toRefusal } from '../refusals.js';
import { serveBrowserApp } from './browserApp.js';
import { serveOpenApi } from './openApi.js';

const CONTENT_POLICY = {
    useDefaults: false,
    directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        frameAncestors: ["'self'"],
    },
};

const zodValidator =
    ({ schema, httpPart }) =>
    (input) => {
        try {
            return { value: parseInput(schema, httpPart === 'body' ? (input ?? {}) : input) };
        } catch (error) {
            return { error };
        }
    };

/**
 * Fastify with the conventions that every route shares. A route needs a signed-in caller, found
 * as `request.actor`, unless its config says `public`.
 */
export async function createHttpApp(context, identify) {
    const refuse = (error, request, reply) => {
        const refusal = toRefusal(error, request.log);
        reply.code(refusal.status).type('application/json').send({ error: refusal.toJSON() });
    };
    const app = Fastify({
        loggerInstance: context.log,
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: MAX_JSON_BYTES,
        frameworkErrors: refuse,
        return503OnClosing: false,
    });

    app.server.maxConnections = context.settings.MAX_CONNECTIONS;
    app.setValidatorCompiler(zodValidator);
    app.setErrorHandler(refuse);
    app.setNotFoundHandler(() => {
        throw new Refusal(404, 'NO_SUCH_ROUTE', 'There is no such route');
    });

    app.decorate('routeTable', []);
    app.addHook('onRoute', (route) => void app.routeTable.push(route));
    const secure = helmet({ contentSecurityPolicy: CONTENT_POLICY });
    app.addHook('onRequest', (request, reply, next) => secure(request.raw, reply.raw, next));
    app.decorateRequest('actor', null);
    app.addHook('onRequest', async (request, reply) => {
        const { config } = request.routeOptions;
        if (request.is404 || config.public) return;
        reply.header('cache-control', 'no-store');
        const token = request.headers.authorization?.replace(/^Bearer /i, '');
        request.actor = await identify(token, config);
        context.rateLimit(request.actor.id);
    });
    app.addHook('onResponse', async (request, reply) => {
        const entry = { req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
        request.log.debug({ ...entry, userId: request.actor?.id }, 'request');
    });

    await serveOpenApi(app);
    app.register(serveBrowserApp);
    return app;
}

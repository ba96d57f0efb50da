import { openContext } from './context.js';
import { authenticate } from './features/auth/authenticate.js';
import { importFeatures } from './features/index.js';
import { createHttpApp } from './infra/http/app.js';
import { serveHealth } from './infra/http/health.js';
import { serveMetrics } from './infra/http/metrics.js';
import { serveSockets } from './infra/sockets.js';

const DRAIN_MS = 10_000;

/** Starts the whole server. Tests call this too, with settings of their own. */
export async function startServer(environment) {
    const context = await openContext(environment);
    const identify = (token, options) => authenticate(context, token, options);
    const app = await createHttpApp(context, identify);
    for (const { routes } of await importFeatures('routes.js')) {
        app.register(async (scope) => routes(scope, context));
    }
    serveHealth(app, context);
    const onEvent = serveSockets(app, context, identify);
    for (const { events } of await importFeatures('events.js')) events(onEvent, context);

    let stopping;
    async function shutDown() {
        context.realtime.closeSockets();
        // Requests under way may finish, but a stalled upload must not keep the process alive.
        const cutOff = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
        await app.close();
        clearTimeout(cutOff);
        await context.close();
    }
    const stop = () => (stopping ??= shutDown());

    try {
        await serveMetrics(app, context);
        await context.hooks.run('server:starting');
        const url = await app.listen({ host: context.settings.HOST, port: context.settings.PORT });
        await context.jobs.start();
        return { url, app, context, stop };
    } catch (error) {
        await stop();
        throw error;
    }
}

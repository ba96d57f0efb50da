import { once } from 'node:events';
import http from 'node:http';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { now } from '../ids.js';

function createRegistry(app, { db, realtime }) {
    const register = new Registry();
    const registers = [register];
    collectDefaultMetrics({ register });

    const requests = new Histogram({
        name: 'workflow_request_seconds',
        help: 'Time to answer an HTTP request',
        labelNames: ['method', 'route', 'status'],
        registers,
    });
    app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
        const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
        requests.observe(labels, reply.elapsedTime / 1000);
    });

    new Gauge({
        name: 'workflow_sockets',
        help: 'Apps connected to this server',
        registers,
        collect() {
            this.set(realtime.io.sockets.sockets.size);
        },
    });
    new Gauge({
        name: 'workflow_jobs_waiting',
        help: 'Background jobs that are due and not yet taken',
        labelNames: ['kind'],
        registers,
        async collect() {
            const rows = await db
                .selectFrom('jobs')
                .select((eb) => ['kind', eb.fn.countAll().as('count')])
                .where('runAt', '<=', now())
                .groupBy('kind')
                .execute();
            this.reset();
            for (const { kind, count } of rows) this.set({ kind }, count);
        },
    });
    return register;
}

/** Prometheus metrics, on a port of their own so that a reverse proxy never exposes them. */
export async function serveMetrics(app, context) {
    const { METRICS_HOST, METRICS_PORT } = context.settings;
    if (METRICS_PORT === undefined) return;

    const registry = createRegistry(app, context);
    const server = http.createServer((_request, response) =>
        registry.metrics().then(
            (text) => response.writeHead(200, { 'content-type': registry.contentType }).end(text),
            () => response.writeHead(503).end(),
        ),
    );
    await once(server.listen(METRICS_PORT, METRICS_HOST), 'listening');
    context.hooks.add('server:stopping', () => void server.close());
}

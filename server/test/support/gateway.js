import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** An operator's push gateway, on loopback. While `status` is not 200 it refuses and keeps nothing. */
export async function startGateway() {
    const server = createServer(async (request, response) => {
        const payloads = await json(request).catch(() => []);
        if (gateway.status === 200) gateway.received.push(...payloads);
        else gateway.refusals += 1;
        response.writeHead(gateway.status).end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const gateway = {
        url: `http://127.0.0.1:${server.address().port}/`,
        status: 200,
        refusals: 0,
        received: [],
        /** Registers a phone whose app is closed. The result lists its pushes, of one type or all. */
        async device(person, pushToken = randomUUID()) {
            await person.post('/devices', { pushToken, platform: 'android' });
            return (type) =>
                gateway.received.filter(
                    (push) => push.pushToken === pushToken && (!type || push.type === type),
                );
        },
        stop() {
            server.closeAllConnections();
            server.close();
        },
    };
    return gateway;
}

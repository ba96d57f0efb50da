import { once } from 'node:events';
import http from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket, WebSocketServer } from 'ws';

const SOCKET_EVENT = /^42\d*\["([^"]+)"/;
const SOCKET_ACK = /^43\d+/;

/**
 * A loopback proxy between a client and the test server. Set `proxy.fault` to a function that is
 * given each request (`{kind: 'http', method, url, body}`) and each socket event or acknowledgement
 * (`{kind: 'up' | 'down', event, text}`; an acknowledgement's event is 'ack'). It returns nothing,
 * or any of `{delayMs, drop, repeat}`, and for a request also `{dropReply}` or `{reply: {status, body}}`.
 */
export async function startProxy(targetUrl) {
    const links = new Set();
    const proxy = { targetUrl, fault: null, offline: false, socketsBlocked: false, requests: [] };

    const forward = ({ method, url, headers }, body) =>
        new Promise((resolve, reject) => {
            const options = { method, headers, agent: false };
            http.request(proxy.targetUrl + url, options, resolve)
                .on('error', reject)
                .end(body);
        });

    async function relayRequest(request, response) {
        const body = Buffer.concat(await request.toArray());
        const { method, url } = request;
        const fault = proxy.fault?.({ kind: 'http', method, url, body }) ?? {};
        if (fault.delayMs) await sleep(fault.delayMs);
        if (proxy.offline || fault.drop) throw new Error('dropped');
        if (fault.reply) return response.writeHead(fault.reply.status).end(fault.reply.body);

        proxy.requests.push(`${method} ${url}`);
        if (fault.repeat) await (await forward(request, body)).toArray();
        const reply = await forward(request, body);
        const replyBody = Buffer.concat(await reply.toArray());
        if (proxy.offline || fault.dropReply) throw new Error('dropped');
        response.writeHead(reply.statusCode, reply.headers).end(replyBody);
    }

    // Frames keep their order, as on a real connection: a delayed one holds up those behind it.
    function relayFrames(kind, from, to, opened) {
        let turn = opened;
        from.on('message', (data) => {
            const text = String(data);
            const event = SOCKET_ACK.test(text) ? 'ack' : text.match(SOCKET_EVENT)?.[1];
            const fault = (event && proxy.fault?.({ kind, event, text })) || {};
            turn = turn.then(async () => {
                if (fault.delayMs) await sleep(fault.delayMs);
                if (fault.drop || to.readyState !== WebSocket.OPEN) return;
                to.send(text);
                if (fault.repeat) to.send(text);
            });
        });
        from.on('error', () => {}).on('close', () => to.terminate());
    }

    const sockets = new WebSocketServer({ noServer: true });
    const server = http.createServer((request, response) =>
        relayRequest(request, response).catch(() => response.destroy()),
    );
    server.on('connection', (link) => links.add(link.on('close', () => links.delete(link))));
    server.on('upgrade', (request, link, head) => {
        if (proxy.offline || proxy.socketsBlocked) return link.destroy();
        sockets.handleUpgrade(request, link, head, (client) => {
            const upstream = new WebSocket(proxy.targetUrl + request.url);
            relayFrames(
                'up',
                client,
                upstream,
                once(upstream, 'open').catch(() => {}),
            );
            relayFrames('down', upstream, client, Promise.resolve());
        });
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    return Object.assign(proxy, {
        url: `http://127.0.0.1:${server.address().port}`,
        /** Sends a socket frame to the client, such as one that `fault` dropped earlier. */
        sendDown: (text) => sockets.clients.forEach((client) => client.send(text)),
        cutLinks: () => links.forEach((link) => link.destroy()),
        stop() {
            server.close();
            proxy.cutLinks();
        },
    });
}

// Gives the app a phone's globals in place of Node's: React Native's own XMLHttpRequest, WebSocket,
// URL and AbortController, on stand-ins that speak real HTTP, and none of what Hermes lacks.
import { native } from './nativeModules.js';
import http from 'node:http';
import { DeviceEventEmitter, Platform } from 'react-native';
import NodeWebSocket from 'ws';

export const nodeFetch = fetch;

const requests = new Map();

function send(id, { method, url, headers, data }) {
    const emit = (event, ...details) => DeviceEventEmitter.emit(event, [id, ...details]);
    const fail = (error) => emit('didCompleteNetworkResponse', error.message, false);
    // iOS fails a GET that has a body, and Android a body that has no type.
    const hasType = Object.keys(headers).some((name) => /^content-type$/i.test(name));
    if (data.string && (method === 'GET' || !hasType))
        throw new Error(`${method} ${url} is refused`);

    async function receive(reply) {
        emit('didReceiveNetworkResponse', reply.statusCode, reply.headers, url);
        emit('didReceiveNetworkData', Buffer.concat(await reply.toArray()).toString());
        emit('didCompleteNetworkResponse', null, false);
    }
    const length = { 'content-length': Buffer.byteLength(data.string ?? '') };
    const options = { method, headers: { ...headers, ...length }, agent: false };
    const request = http.request(url, options, (reply) => receive(reply).catch(fail));
    requests.set(id, request.on('error', fail).end(data.string));
}

Object.assign(native.Networking, {
    sendRequest: Platform.select({
        android: (method, url, id, headers, data) =>
            send(id, { method, url, headers: Object.fromEntries(headers), data }),
        ios(request, onCreated) {
            const id = requests.size + 1;
            send(id, request);
            onCreated(id);
        },
    }),
    abortRequest: (id) => requests.get(id).destroy(),
});

export const sockets = new Map();

Object.assign(native.WebSocketModule, {
    connect(url, _protocols, { headers }, id) {
        const emit = (event, details) =>
            DeviceEventEmitter.emit(`websocket${event}`, { id, ...details });
        // Both systems name the server itself as the origin.
        const origin = url.replace(/^ws(s?:\/\/[^/]+).*/, 'http$1');
        const socket = new NodeWebSocket(url, { headers, origin })
            .on('open', () => emit('Open'))
            .on('message', (data) => emit('Message', { type: 'text', data: data.toString() }))
            .on('error', ({ message }) => emit('Failed', { message }))
            .on('close', (code) => emit('Closed', { code }));
        sockets.set(id, socket);
    },
    send: (text, id) => sockets.get(id).send(text),
    close: (code, reason, id) => sockets.get(id).close(code, reason),
});

delete global.navigator;
for (const part of ['XHR', 'Navigator'])
    jest.requireActual(`react-native/Libraries/Core/setUp${part}`);
for (const name of [
    'crypto',
    'structuredClone',
    'TextDecoder',
    'ReadableStream',
    'TransformStream',
]) {
    global[name] = undefined;
}
for (const name of [
    'Segmenter',
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'DisplayNames',
]) {
    delete Intl[name];
}
delete Array.prototype.toSorted;

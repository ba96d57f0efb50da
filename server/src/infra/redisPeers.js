import { createAdapter } from '@socket.io/redis-adapter';
import Redis from 'ioredis';

/**
 * Shares live events with the other servers. While Redis is away this server would miss events,
 * among them those that end someone's access, so it keeps no sockets: apps poll until it is back.
 */
export async function joinPeers(io, url, log) {
    const options = { lazyConnect: true, enableOfflineQueue: false, retryStrategy: () => 500 };
    const [publisher, subscriber] = [new Redis(url, options), new Redis(url, options)];
    const links = [publisher, subscriber];
    const isReady = () => links.every(({ status }) => status === 'ready');
    let wasReady = false;

    for (const link of links) {
        link.on('error', (err) => log.debug({ err }, 'Redis is unreachable'));
        link.on('ready', () => (wasReady = isReady()));
        link.on('close', () => {
            if (wasReady) log.warn('lost Redis; closing sockets until it returns');
            wasReady = false;
            io.local.disconnectSockets(true);
        });
    }
    try {
        await Promise.all(links.map((link) => link.connect()));
    } catch {
        links.forEach((link) => link.disconnect());
        throw new Error('nothing answers at REDIS_URL');
    }

    // The adapter does not wait for what it publishes, so a failure would end the process.
    const publish = publisher.publish.bind(publisher);
    publisher.publish = (...args) => publish(...args).catch(() => {});
    // Channels are shared by all of a Redis server's databases, so the number goes in their name.
    const key = `workflow${publisher.options.db}`;
    io.adapter(createAdapter(publisher, subscriber, { key }));
    await subscriber.ping();

    return {
        isReady,
        async close() {
            wasReady = false;
            await Promise.all(links.map((link) => link.quit().catch(() => link.disconnect())));
        },
    };
}

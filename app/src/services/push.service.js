import mitt from 'mitt';

/**
 * The PushService. This is its local version, which the socket feeds for as long as the app runs;
 * one for a push vendor would offer the same functions. Every payload is `{type, itemId}`.
 */
export function createPushService({ http, realtime, lifecycle, platform }) {
    const { device, notifier, presence } = platform;
    const events = mitt();
    let stopWatching;

    const sayWhetherInFront = () =>
        realtime.tell('device:foreground', { inFront: presence.isInFront() });

    realtime.on('connect', sayWhetherInFront);
    realtime.on('push:new', (payload) => events.emit('message', payload));
    lifecycle.on(
        'start',
        () => void (stopWatching = presence.onForegroundChange(sayWhetherInFront)),
    );
    lifecycle.on('stop', () => stopWatching?.());

    return {
        register: (pushToken) => http.post('/devices', { pushToken, platform: device.platform }),
        onMessage(handler) {
            events.on('message', handler);
            return () => events.off('message', handler);
        },
        /** The tap that started the app waits for the first handler. */
        onOpen: (handler) => notifier.onPress(handler),
        /** Acts as if this payload had arrived. */
        fire: (payload) => events.emit('message', payload),
    };
}

function listen(target, events, listener) {
    for (const event of events) target.addEventListener(event, listener);
    return () => events.forEach((event) => target.removeEventListener(event, listener));
}

const isInFront = () => document.visibilityState === 'visible';

export const presence = {
    isInFront,
    onForegroundChange: (listener) =>
        listen(document, ['visibilitychange'], () => listener(isInFront())),
    onNetworkChange: (listener) =>
        listen(window, ['online', 'offline'], () => listener(navigator.onLine)),
};

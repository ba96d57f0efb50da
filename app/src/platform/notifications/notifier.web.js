import workerUrl from './notifierWorker.web.js?url&no-inline';
import { createPresses } from './presses.js';

// A service worker owns the notifications, so that they outlive the tab that showed them, and
// can open a new one. Pages that are not served securely have neither.
const { serviceWorker } = navigator;
const presses = createPresses();

presses.report(Object.fromEntries(new URLSearchParams(location.hash.slice(1))));
serviceWorker?.addEventListener('message', ({ data }) => presses.report(data.pressed));
serviceWorker?.startMessages();

let registering;

async function tellWorker(order) {
    if (!serviceWorker || globalThis.Notification?.permission !== 'granted') return;
    registering ??= serviceWorker.register(workerUrl).catch((error) => {
        registering = null;
        throw error;
    });
    const { active, waiting, installing } = await registering;
    (installing ?? waiting ?? active).postMessage(order);
}

export const notifier = {
    show: (notification) => tellWorker({ show: notification }),
    dismiss: (id) => tellWorker({ dismiss: { tag: id } }),
    dismissAll: () => tellWorker({ dismiss: {} }),
    onPress: presses.listen,
};

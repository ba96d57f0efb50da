/* eslint-env serviceworker */

async function findTabs() {
    const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
    return windows.filter(({ frameType }) => frameType !== 'nested');
}

// A worker is told what to show while it is still being installed.
function whenActive() {
    const worker = self.registration.installing ?? self.registration.waiting;
    if (self.registration.active) return Promise.resolve();
    return new Promise((resolve) => {
        worker.addEventListener('statechange', resolve, { once: true });
    }).then(whenActive);
}

async function show({ id, title, body, data }, sender) {
    // Every tab hears the same push. One that can be seen knows best whether it is news.
    const visible = (await findTabs()).filter((tab) => tab.visibilityState === 'visible');
    if (visible.length && !visible.some((tab) => tab.id === sender.id)) return;
    await whenActive();
    await self.registration.showNotification(title, { tag: id, body, data, renotify: true });
}

async function dismiss(filter) {
    for (const shown of await self.registration.getNotifications(filter)) shown.close();
}

async function open(notification) {
    notification.close();
    const [tab] = await findTabs();
    if (!tab) return self.clients.openWindow(`/app/#${new URLSearchParams(notification.data)}`);
    tab.postMessage({ pressed: notification.data });
    return tab.focus();
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => {
    const { data, source } = event;
    const obey = () => (data.show ? show(data.show, source) : dismiss(data.dismiss));
    // One at a time: Chromium forgets a notification if the list is read while it is being shown.
    event.waitUntil(navigator.locks.request('notifications', obey).catch(console.warn));
});
self.addEventListener('notificationclick', (event) => event.waitUntil(open(event.notification)));

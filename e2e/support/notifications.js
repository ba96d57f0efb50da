import { expect } from '@playwright/test';

/**
 * The system notifications of a page's browser, which needs the 'notifications' permission.
 * They are read under the worker's lock, or reading could lose the one that it is showing.
 */
export async function watchNotifications(page) {
    const context = page.context();
    const findWorker = () =>
        context.serviceWorkers().find((worker) => worker.url().includes('notifier'));

    const list = async () =>
        (await findWorker()?.evaluate(async () => {
            const shown = await navigator.locks.request('notifications', () =>
                self.registration.getNotifications(),
            );
            return shown.map(({ title, body, tag }) => ({ title, body, tag }));
        })) ?? [];

    /** With no tab open, this resolves with the address of the one that the tap opens. */
    async function tap(title) {
        await expect.poll(async () => (await list()).map((shown) => shown.title)).toContain(title);
        return findWorker().evaluate(async (wanted) => {
            // A browser lets only a real tap keep the worker alive, or focus or open a window.
            self.clients.openWindow = async (url) => url;
            self.WindowClient.prototype.focus = async () => null;
            const shown = await navigator.locks.request('notifications', () =>
                self.registration.getNotifications(),
            );
            const notification = shown.find((candidate) => candidate.title === wanted);
            const event = new self.NotificationEvent('notificationclick', { notification });
            return new Promise((waitUntil) =>
                self.dispatchEvent(Object.assign(event, { waitUntil })),
            );
        }, title);
    }

    const countTabs = () =>
        findWorker().evaluate(
            async () => (await self.clients.matchAll({ includeUncontrolled: true })).length,
        );

    return { list, tap, countTabs };
}

import { expect } from './fixtures.js';

// It moves the whole screen as it comes and goes, so a click that does not wait for it may miss.
const offlineBanner = (page) => page.getByRole('status').filter({ hasText: 'No connection' });

export async function goOffline(page) {
    await page.context().setOffline(true);
    await expect(offlineBanner(page)).toBeVisible();
}

export async function goOnline(page) {
    await page.context().setOffline(false);
    await expect(offlineBanner(page)).toBeHidden();
}

/**
 * From the next page load, the app itself still loads, as it does on a phone, but reaches no
 * server. The returned function ends that.
 */
export async function cutOffServer(context) {
    let isCut = true;
    await context.route(
        ({ pathname }) => !pathname.startsWith('/app/'),
        (route) => (isCut ? route.abort() : route.continue()),
    );
    await context.routeWebSocket(/socket\.io/, (socket) =>
        isCut ? socket.close() : socket.connectToServer(),
    );
    return async () => {
        isCut = false;
        // The app tries again at once when it hears that the network is back.
        await context.setOffline(true);
        await context.setOffline(false);
    };
}

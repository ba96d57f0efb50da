import { newKey } from '../../utils/keys.js';

/**
 * Registers this sign-in for push, as soon as the server can be reached. The token belongs to the
 * device and outlives sign-ins, so registering takes it from whoever signed out while offline.
 */
export function keepRegistered({ platform, lifecycle, realtime, push }) {
    const disk = platform.storage.open('push');
    let registering = null;

    async function readToken() {
        if (!(await disk.getItem('token'))) await disk.setItem('token', newKey());
        return disk.getItem('token');
    }

    function register() {
        registering ??= readToken()
            .then(push.register)
            .catch(() => (registering = null));
    }

    async function askOnce() {
        if (await disk.getItem('asked')) return;
        await disk.setItem('asked', 'yes');
        await platform.permissions.request('notifications');
    }

    lifecycle.on('start', () => {
        register();
        askOnce().catch((error) => console.warn(error));
    });
    lifecycle.on('resume', register);
    realtime.on('connect', register);
}

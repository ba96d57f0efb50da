import { createClient } from '../../src/stores/client.js';
import { createTestPlatform } from './platform.js';
import { startProxy } from './proxy.js';

/**
 * The app's real stores and services on a test device, signed in as `person` through a proxy of its
 * own, and caught up. It is stopped when the test `t` ends.
 */
export async function startPhone(t, server, person, options) {
    const proxy = await startProxy(server.url);
    const platform = createTestPlatform(proxy.url, options);
    const phone = {
        proxy,
        platform,
        client: createClient(platform),
        get workspace() {
            return phone.client.getState().workspace;
        },
        setOnline(online) {
            proxy.offline = !online;
            if (!online) proxy.cutLinks();
            platform.announceNetwork(online);
        },
        async restart(whileClosed) {
            await phone.client.stop();
            await whileClosed?.();
            phone.client = createClient(platform);
            await phone.client.start();
        },
        async stop() {
            await phone.client.stop();
            proxy.stop();
        },
    };
    t?.after(phone.stop);
    await phone.client.start();
    if (person) {
        await phone.client.signIn(person.credentials);
        await phone.workspace.sync.pull();
    }
    return phone;
}

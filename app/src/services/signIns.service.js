import { isTemporary } from '../../../domain/errors.js';
import { readJson } from '../utils/storedJson.js';
import { createTransport } from './http.service.js';

/** What the device keeps of its sign-in. The refresh token goes to the keychain. */
export function createSignIns({ storage, secrets }) {
    const disk = storage.open('device');
    const parse = (json) => JSON.parse(json ?? 'null');
    const read = (key) => readJson(disk, key);
    const write = (key, value) => disk.setItem(key, JSON.stringify(value));

    const readAccounts = async () => (await read('accounts')) ?? [];
    const othersThan = async ({ scope }) =>
        (await readAccounts()).filter((other) => other.scope !== scope);

    const readFarewells = async () => parse(await secrets.get('farewells')) ?? [];
    const writeFarewells = (farewells) => secrets.set('farewells', JSON.stringify(farewells));

    return {
        readServerUrl: () => read('serverUrl'),
        saveServerUrl: (serverUrl) => write('serverUrl', serverUrl),
        /** `{serverUrl, companyCode, user, scope}` of each person whose data is here, newest first. */
        readAccounts,
        saveAccount: async (account) =>
            write('accounts', [account, ...(await othersThan(account))]),
        forgetAccount: async (account) => write('accounts', await othersThan(account)),

        /** Both tokens, or null unless they were issued to this account. */
        async readTokens({ scope }) {
            const [access, refresh] = [await read('access'), parse(await secrets.get('refresh'))];
            if (refresh?.scope !== scope) return null;
            return {
                accessToken: access?.scope === scope ? access.token : '',
                refreshToken: refresh.token,
            };
        },
        async saveTokens({ scope }, { accessToken, refreshToken }) {
            await secrets.set('refresh', JSON.stringify({ scope, token: refreshToken }));
            await write('access', { scope, token: accessToken });
        },
        async forgetTokens() {
            await disk.removeItem('access');
            await secrets.remove('refresh');
        },

        /** Notes a sign-out that the server must hear of, now or whenever it can be reached. */
        async addFarewell({ serverUrl }, { refreshToken }) {
            await writeFarewells([...(await readFarewells()), { serverUrl, refreshToken }]);
        },
        async sendFarewells() {
            for (const { serverUrl, refreshToken } of await readFarewells()) {
                const request = { method: 'POST', url: '/auth/logout', data: { refreshToken } };
                const failure = await createTransport(serverUrl)(request).then(
                    () => null,
                    (error) => error,
                );
                if (failure && isTemporary(failure)) continue;
                const farewells = await readFarewells();
                await writeFarewells(
                    farewells.filter((kept) => kept.refreshToken !== refreshToken),
                );
            }
        },
    };
}

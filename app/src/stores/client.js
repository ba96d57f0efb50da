import { createStore } from 'zustand/vanilla';
import { ACCOUNT_DISABLED, accountDisabled, invalid } from '../../../domain/errors.js';
import { createTransport } from '../services/http.service.js';
import { createSignIns } from '../services/signIns.service.js';
import { createWorkspace } from './workspace.js';

const FAREWELL_RETRY_MS = 10_000;
const NOTICES = {
    expired: 'Your sign-in has ended. Sign in again to send what is waiting.',
    disabled: accountDisabled().message,
};

// Names this account's storage. A user's id is unique across companies, but not across copies of a server.
const scopeOf = (serverUrl, user) => `${serverUrl.replace(/\W+/g, '_')}_${user.id}`;

const namesOf = ({ companyCode, user }) => ({ companyCode, username: user.username });

/**
 * A whole client, built from a set of platform adapters. State: `{ready, serverUrl, workspace,
 * issued, notice, returning}`. `workspace` is null while signed out, `issued` holds a sign-in that
 * waits for its issued password to be replaced, and `returning` names one that has expired.
 */
export function createClient(platform) {
    const { device } = platform;
    const signIns = createSignIns(platform);
    const store = createStore(() => ({
        ready: false,
        serverUrl: device.defaultServerUrl,
        workspace: null,
        issued: null,
        notice: null,
        returning: null,
    }));
    const post = (url, data, headers) =>
        createTransport(store.getState().serverUrl)({ method: 'POST', url, data, headers });
    const sendFarewells = () => signIns.sendFarewells().catch((error) => console.warn(error));
    const showStorageFault = ({ message }) =>
        store.setState({ notice: `This device's storage failed: ${message}` });
    let closing = Promise.resolve();
    let farewellTimer;

    async function open(account, initialTokens) {
        const onEnded = (reason) => store.getState().workspace === workspace && close(reason);
        const workspace = createWorkspace({ platform, account, signIns, initialTokens, onEnded });
        await workspace.lifecycle.run('load');
        store.setState({ workspace, issued: null, notice: null, returning: null });
        await workspace.lifecycle.run('start');
    }

    async function erase(workspace) {
        await workspace.lifecycle.run('erase');
        await signIns.forgetAccount(workspace.account);
    }

    async function windDown(workspace, reason) {
        await workspace.lifecycle.run('stop');
        await workspace.lifecycle.run('signOut');
        await forget(workspace, reason);
    }

    async function forget(workspace, reason) {
        const { account } = workspace;
        const tokens = await signIns.readTokens(account);
        if (tokens && reason === 'requested') await signIns.addFarewell(account, tokens);
        if (tokens) await signIns.forgetTokens();
        // What is unsent outlives an expired sign-in, whichever browser tab noticed it first.
        const isKept = (await signIns.readAccounts()).some(({ scope }) => scope === account.scope);
        if (reason !== 'expired' && !(reason === 'signedOut' && isKept)) await erase(workspace);
    }

    function close(reason) {
        const { workspace } = store.getState();
        if (!workspace) return closing;
        const returning = reason === 'expired' ? namesOf(workspace.account) : null;
        store.setState({ workspace: null, notice: NOTICES[reason] ?? null, returning });
        return (closing = windDown(workspace, reason).catch(showStorageFault));
    }

    const unopened = (account) =>
        createWorkspace({ platform, account, signIns, initialTokens: {} });

    async function resumeSignIn() {
        store.setState({ serverUrl: (await signIns.readServerUrl()) ?? device.defaultServerUrl });
        for (const kept of await signIns.readAccounts()) {
            if (kept.isSigningOut) await forget(unopened(kept), 'requested');
        }
        const [account] = await signIns.readAccounts();
        const tokens = account && (await signIns.readTokens(account));
        if (tokens) await open(account, tokens);
        else if (account) store.setState({ returning: namesOf(account) });
    }

    async function enter({ user, companyCode, ...tokens }) {
        const { serverUrl } = store.getState();
        const account = { serverUrl, companyCode, user, scope: scopeOf(serverUrl, user) };
        await closing;
        await signIns.saveTokens(account, tokens);
        await signIns.saveAccount(account);
        await open(account, tokens);
        sendFarewells();
    }

    // The data that an expired sign-in left behind goes too, once its account is known to be disabled.
    async function eraseLeftovers({ companyCode, username }) {
        const account = (await signIns.readAccounts()).find(
            (kept) =>
                kept.serverUrl === store.getState().serverUrl &&
                kept.companyCode === companyCode &&
                kept.user.username === username,
        );
        if (account) await erase(unopened(account));
    }

    /** Takes what the `credentials` schema gives. */
    async function signIn(credentials) {
        store.setState({ notice: null });
        const body = { ...credentials, deviceName: device.name };
        const reply = await post('/auth/login', body).catch(async (error) => {
            if (error.code === ACCOUNT_DISABLED) await eraseLeftovers(credentials);
            throw error;
        });
        const granted = { ...reply, companyCode: credentials.companyCode };
        if (!reply.user.mustChangePassword) return enter(granted);
        store.setState({ issued: { granted, credentials } });
    }

    return {
        ...store,
        async start() {
            await resumeSignIn().catch(showStorageFault);
            store.setState({ ready: true });
            sendFarewells();
            farewellTimer = setInterval(sendFarewells, FAREWELL_RETRY_MS);
        },
        /** As when the app is closed: everything stays on the device. */
        async stop() {
            clearInterval(farewellTimer);
            await closing;
            await store.getState().workspace?.lifecycle.run('stop');
        },

        signIn,
        async replaceIssuedPassword(newPassword) {
            const { granted, credentials } = store.getState().issued;
            const tokens = await post('/auth/refresh', { refreshToken: granted.refreshToken });
            const headers = { authorization: `Bearer ${tokens.accessToken}` };
            try {
                await post(
                    '/auth/password',
                    { currentPassword: credentials.password, newPassword },
                    headers,
                );
            } catch (error) {
                if (!error.fields?.currentPassword) throw error;
                // An earlier try changed it, and its reply was lost.
                return signIn({ ...credentials, password: newPassword });
            }
            await enter({ ...granted, ...tokens });
        },
        cancelSignIn: () => store.setState({ issued: null }),
        async signOut() {
            // On disk before Sign-in shows, so that closing the app at that moment undoes nothing.
            const { account } = store.getState().workspace ?? {};
            if (account)
                await signIns
                    .saveAccount({ ...account, isSigningOut: true })
                    .catch(showStorageFault);
            await close('requested');
            sendFarewells();
        },

        async changeServer(serverUrl) {
            if (device.handOverTo(serverUrl)) return;
            const health = { method: 'GET', url: '/health' };
            await createTransport(serverUrl)(health).catch(() => {
                throw invalid('No workspace server answers at this address', 'serverUrl');
            });
            await signIns.saveServerUrl(serverUrl);
            store.setState({ serverUrl });
        },
    };
}

import { expect } from '@playwright/test';
import { startTestServer } from '../../server/test/support/server.js';
import { test as base } from './leanChromium.js';

// Chromium logs these itself for each refused or offline request, which tests cause on purpose.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

// Screens further back in the stack stay in the page, hidden. These find only what a person sees.
export const text = (page, words, options) =>
    page.getByText(words, options).filter({ visible: true });
export const button = (page, name) =>
    page.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name });

export async function submitSignIn(page, { companyCode, username, password }) {
    await field(page, 'Company code').fill(companyCode);
    await field(page, 'Username').fill(username);
    await field(page, 'Password').fill(password);
    await button(page, 'Sign in').click();
}

export const test = base.extend({
    server: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
        async ({}, use) => {
            const server = await startTestServer();
            await use(server);
            await server.stop();
        },
        { scope: 'worker' },
    ],

    company: async ({ server }, use) => use(await server.company()),

    /**
     * `openApp(person?, {path?, ...browser context options})` gives a page on a device of its own,
     * signed in as `person`. An error in any page's console fails the test.
     */
    async openApp({ browser, server }, use) {
        const contexts = [];
        const errors = [];
        await use(async (person, { path = '', ...options } = {}) => {
            const viewport = { width: 390, height: 844 };
            const context = await browser.newContext({ viewport, baseURL: server.url, ...options });
            contexts.push(context);
            context.on('weberror', (failure) => errors.push(failure.error().stack));
            context.on('console', (message) => {
                if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
                    errors.push(message.text());
            });
            const page = await context.newPage();
            await page.goto(`/app/${path}`);
            if (!person) return page;
            await submitSignIn(page, person.credentials);
            await expect(field(page, 'Company code')).toBeHidden();
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
        expect(errors).toEqual([]);
    },
});

export { expect };

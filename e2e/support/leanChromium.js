import { test as base } from '@playwright/test';

// Each person in a test has a window of their own, for which Chromium would start these renderers
// though nobody sees them.
const UNSEEN_FEATURES = [
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'SpareRendererForSitePerProcess',
];

/** Chromium heeds only the last such flag, so ours has to carry on from Playwright's. */
async function disablingFlagOf(chromium, options) {
    const sample = await chromium.launchServer({ ...options, host: '127.0.0.1' });
    await sample.kill();
    return sample.process().spawnargs.find((flag) => flag.startsWith('--disable-features='));
}

export const test = base.extend({
    launchOptions: [
        async ({ launchOptions, playwright }, use) => {
            const flag = await disablingFlagOf(playwright.chromium, launchOptions);
            const args = [...launchOptions.args, [flag, ...UNSEEN_FEATURES].join()];
            await use({ ...launchOptions, args });
        },
        { scope: 'worker' },
    ],
});

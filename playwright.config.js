import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/support/programs.js';

export default defineConfig({
    testDir: 'e2e',
    testMatch: '**/*.spec.js',
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    forbidOnly: true,
    reporter: 'list',
    use: {
        actionTimeout: 20_000,
        launchOptions: {
            executablePath: findChromium(),
            args: [
                '--use-fake-device-for-media-stream',
                '--allow-loopback-in-peer-connection',
                // Otherwise a call has a candidate for each of the machine's addresses.
                '--webrtc-ip-handling-policy=default_public_interface_only',
                '--autoplay-policy=no-user-gesture-required',
            ],
        },
    },
});

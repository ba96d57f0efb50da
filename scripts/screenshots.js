import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { chatRow } from '../e2e/support/chat.js';
import { button, submitSignIn, tab } from '../e2e/support/fixtures.js';
import { startTestServer } from '../server/test/support/server.js';
import { seedDemo } from './demo/company.js';
import { buildBrowserApp } from './support/prepare.js';
import { findChromium, ROOT } from './support/programs.js';

const [WIDTH, HEIGHT, GAP, SETTLE_MS] = [390, 844, 20, 2500];

buildBrowserApp();
const server = await startTestServer();
const { people } = await seedDemo(server);
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: WIDTH, height: HEIGHT } });

const SCENES = [
    () => page.goto(server.url).then(() => submitSignIn(page, people.mai.credentials)),
    () => tab(page, 'Chats').click(),
    () => chatRow(page, 'Operations').click(),
    async () => {
        await button(page, 'Back').click();
        await tab(page, 'Documents').click();
        await tab(page, 'Recent').click();
    },
];
const shots = [];
for (const scene of SCENES) {
    await scene();
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MS);
    shots.push({
        input: await page.screenshot(),
        top: GAP,
        left: GAP + shots.length * (WIDTH + GAP),
    });
}
await browser.close();
await server.stop();

const size = { width: GAP + shots.length * (WIDTH + GAP), height: HEIGHT + 2 * GAP };
await sharp({ create: { ...size, channels: 3, background: '#CBD5E1' } })
    .composite(shots)
    .png({ palette: true })
    .toFile(path.join(ROOT, 'docs/screens.png'));

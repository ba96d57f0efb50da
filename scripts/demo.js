import { rmSync } from 'node:fs';
import path from 'node:path';
import { installAndBuild } from './support/prepare.js';
import { ROOT, step } from './support/programs.js';

await installAndBuild();

const { CAST, DEMO_CODE, seedDemo } = await import('./demo/company.js');
const { serve } = await import('./support/serve.js');

step('Making a fresh sample company');
const DATA_DIR = path.join(ROOT, 'demo-data');
rmSync(DATA_DIR, { recursive: true, force: true });
// Only these are passed on, so that the sample never lands in a real database or bucket.
const { HOST, PORT } = process.env;
const server = await serve({ DATA_DIR, HOST, PORT, RTC_PORT: 0 });
const { password } = await seedDemo(server);

console.log(`\nOpen ${server.url}\n  Company code: ${DEMO_CODE}\n  Password:     ${password}\n`);
console.table([{ username: 'admin', role: 'admin' }, ...CAST], ['username', 'fullName', 'role']);

import { mkdir } from 'node:fs/promises';
import { importFeatures } from './features/index.js';
import { openDatabase } from './infra/database/open.js';
import { createHooks } from './infra/hooks.js';
import { createJobs } from './infra/jobs.js';
import { createLogger } from './infra/logging.js';
import { createRateLimit } from './infra/rateLimit.js';
import { createRealtime } from './infra/realtime.js';
import { readSettings } from './infra/settings.js';

/**
 * Everything that features work with, migrated and ready, but neither listening nor running jobs.
 * Each feature's setup.js then registers its hooks, jobs and sync sources, and may add to it.
 */
export async function openContext(environment) {
    const settings = readSettings(environment);
    await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
    const log = createLogger(settings);
    const db = await openDatabase(settings, log);
    const realtime = await createRealtime(settings, log);
    const hooks = createHooks();
    const context = {
        settings,
        log,
        db,
        hooks,
        jobs: createJobs({ db, log }),
        realtime,
        rateLimit: createRateLimit(settings),
        async close() {
            await context.jobs.stop();
            await hooks.run('server:stopping');
            await realtime.close();
            await db.destroy();
        },
    };
    for (const { setup } of await importFeatures('setup.js')) await setup(context);
    return context;
}

export async function withContext(environment, work) {
    const context = await openContext(environment);
    try {
        return await work(context);
    } finally {
        await context.close();
    }
}

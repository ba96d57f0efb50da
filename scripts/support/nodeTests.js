import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { ROOT, run } from './programs.js';

/** Runs the node:test files under these folders. Node 20 takes no glob. */
export function runNodeTests(folders, { node = process.execPath, ...where } = {}) {
    const files = folders.flatMap((folder) =>
        readdirSync(path.join(ROOT, folder), { recursive: true })
            .filter((file) => file.endsWith('.test.js'))
            .map((file) => path.join(folder, file)),
    );
    const options = [`--test-concurrency=${availableParallelism()}`, '--test-timeout=1200000'];
    run(node, ['--test', '--test-reporter=spec', ...options, ...files], where);
}

import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { condaBin, withOnPath } from './support/condaTools.js';
import { runNodeTests } from './support/nodeTests.js';
import { installAndBuild } from './support/prepare.js';
import { ROOT, run, step } from './support/programs.js';

await installAndBuild();

step('Both kinds of install');
runNodeTests(['server/test-release']);

for (const major of [22, 24]) {
    step(`The server's tests on Node ${major}`);
    const bin = condaBin(`nodejs=${major}`);
    // In a copy, since SQLite's binding is compiled for one version of Node.
    const cwd = mkdtempSync(path.join(tmpdir(), 'node-'));
    cpSync(ROOT, cwd, {
        recursive: true,
        verbatimSymlinks: true,
        filter: (from) => from !== path.join(ROOT, 'data'),
    });
    const env = { PATH: withOnPath(bin), npm_config_nodedir: path.dirname(bin), JOBS: 'max' };
    run('npm', ['rebuild', 'better-sqlite3'], { cwd, env });
    runNodeTests(['server/test'], { cwd, env, node: path.join(bin, 'node') });
    rmSync(cwd, { recursive: true });
}

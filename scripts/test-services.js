import { existsSync } from 'node:fs';
import { condaBin, withOnPath } from './support/condaTools.js';
import { runNodeTests } from './support/nodeTests.js';
import { installAndBuild } from './support/prepare.js';
import { findProgram, run, step } from './support/programs.js';
import { installSystemPackages } from './support/systemPackages.js';

installSystemPackages({
    postgresql: () => findProgram('initdb') || existsSync('/usr/lib/postgresql'),
    'redis-server': () => findProgram('redis-server'),
    'poppler-utils': () => findProgram('pdfsig'),
});
if (!findProgram('weed')) process.env.PATH = withOnPath(condaBin('seaweedfs'));
await installAndBuild();

const { startServices } = await import('../server/test/support/services.js');
const { scratchInstallation } = await import('../server/test/support/installation.js');

step('Starting PostgreSQL, Redis and an S3 store on loopback');
const services = await startServices();

// Given a command, it runs that with the settings of an empty installation on them.
const [program, ...args] = process.argv.slice(2);
if (program) {
    const { settings, remove } = await scratchInstallation(services.variables);
    run(program, args, { env: { ...settings, PORT: undefined } });
    await remove();
} else {
    step("The server's tests on them, and with several servers");
    runNodeTests(['server/test', 'server/test-cluster'], { env: services.variables });
}
await services.stop();

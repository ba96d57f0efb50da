import path from 'node:path';
import { runNodeTests } from './support/nodeTests.js';
import { installAndBuild } from './support/prepare.js';
import { ROOT, run, runBeside, step } from './support/programs.js';
import {
    BROWSER_TEST_NEEDS,
    installSystemPackages,
    requireInstallable,
} from './support/systemPackages.js';

requireInstallable(BROWSER_TEST_NEEDS);
await installAndBuild(() => {
    installSystemPackages(BROWSER_TEST_NEEDS);
    step('Lint');
    run('npm', ['run', '--silent', 'lint']);
});

// Side by side, because Jest leaves a core idle, which on a small machine is half of them.
step("Rules, the server, the app's stores, and native adapters and screens");
const nodeTests = () => runNodeTests(['domain', 'server/test', 'app/test/client']);
await runBeside(nodeTests, 'npx', ['jest'], { cwd: path.join(ROOT, 'app') });

step('The whole product in Chromium');
run('npx', ['playwright', 'test']);

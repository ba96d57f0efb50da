import path from 'node:path';
import { runNodeTests } from './support/nodeTests.js';
import { installAndBuild } from './support/prepare.js';
import { ROOT, run, step } from './support/programs.js';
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

step("Rules, the server, and the app's stores against the server");
runNodeTests(['domain', 'server/test', 'app/test/client']);

step('Native adapters and screens');
run('npx', ['jest'], { cwd: path.join(ROOT, 'app') });

step('The whole product in Chromium');
run('npx', ['playwright', 'test']);

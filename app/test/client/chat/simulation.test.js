import { test } from 'node:test';
import { startTestServer } from '../../../../server/test/support/server.js';
import { simulate } from '../../support/chatSimulation/simulate.js';

const seed = Number(process.env.SIMULATION_SEED ?? 1);
const actionCount = Number(process.env.SIMULATION_ACTIONS ?? 1000);

test(`five phones on bad links end as a fresh sign-in (seed ${seed}, ${actionCount} actions)`, async (t) => {
    const server = await startTestServer();
    t.after(() => server.stop());
    // The stores report what they did not expect this way, and carry on.
    const problems = [];
    t.mock.method(console, 'warn', (problem) => problems.push(problem));

    t.diagnostic(JSON.stringify(await simulate(server, { seed, actionCount, problems })));
});

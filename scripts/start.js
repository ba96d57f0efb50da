import { installAndBuild } from './support/prepare.js';
import { step } from './support/programs.js';

await installAndBuild();

// These need the packages, so they cannot be imported at the top.
const { createFirstCompany } = await import('./support/firstCompany.js');
const { serve } = await import('./support/serve.js');

step('Starting the server');
const server = await serve(process.env);
const admin = await createFirstCompany(server.context);

console.log(`\nOpen ${server.url}`);
if (admin) {
    console.log(`  Company code: ${admin.code}\n  Username:     ${admin.admin}`);
    console.log(`  Password:     ${admin.password}   (shown only this once)`);
}

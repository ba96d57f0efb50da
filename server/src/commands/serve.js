import { startServer } from '../server.js';

export function register({ program }) {
    program
        .command('serve')
        .description('Migrate the database, then serve the API and the browser app')
        .action(async () => {
            const server = await startServer(process.env);
            for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, server.stop);
        });
}

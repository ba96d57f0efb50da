import { startServer } from '../../server/src/server.js';

/** The server for someone at a terminal: only warnings are logged, and Ctrl-C stops it cleanly. */
export async function serve(environment) {
    const server = await startServer({ LOG_LEVEL: 'warn', ...environment }).catch((error) => {
        const hint =
            error.code === 'EADDRINUSE' ? '\nChoose another port: PORT=8090 RTC_PORT=8091' : '';
        console.error(`Could not start: ${error.message}${hint}`);
        process.exit(1);
    });
    for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, server.stop);
    return server;
}

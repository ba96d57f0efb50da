import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { eventually } from './eventually.js';
import { PASSWORD, signIn } from './person.js';
import { freePort } from './services.js';

const OWN_BIN = fileURLToPath(new URL('../../bin/employee-workflow.js', import.meta.url));

const commandLine = (words, { bin = OWN_BIN, through = [] } = {}) => [
    ...through,
    process.execPath,
    bin,
    ...words,
];

/** Runs `employee-workflow` as an operator does, and gives `{ok, out, err}`. */
export function runCommand(settings, words, launch) {
    const [program, ...args] = commandLine(words, launch);
    const options = { env: { ...process.env, ...settings } };
    return new Promise((resolve) =>
        execFile(program, args, options, (failure, out, err) =>
            resolve({ ok: !failure, out, err }),
        ),
    );
}

/** `employee-workflow serve` in a process of its own, which may be killed and started again. */
export async function spawnServer(settings, launch) {
    const env = { ...process.env, ...settings, PORT: await freePort() };
    const url = `http://127.0.0.1:${env.PORT}`;
    let child;
    const killChild = () => child.kill('SIGKILL');

    const server = {
        url,
        get pid() {
            return child.pid;
        },
        async start() {
            const [program, ...args] = commandLine(['serve'], launch);
            child = spawn(program, args, { env, stdio: ['ignore', 'ignore', 'inherit'] });
            process.once('exit', killChild);
            await eventually(async () => (await fetch(`${url}/health`)).ok, 60_000);
            return server;
        },
        /** Gives the exit code. */
        async stop(signal = 'SIGTERM') {
            process.off('exit', killChild);
            if (child.kill(signal)) await once(child, 'exit');
            return child.exitCode;
        },
        /** Creates a company by the command line, and signs its admin in. */
        async admin(commandLaunch = launch) {
            const words = 'company create --code acme --name Acme --timezone UTC --admin chief';
            await runCommand(
                { ...settings, ADMIN_PASSWORD: PASSWORD },
                words.split(' '),
                commandLaunch,
            );
            return signIn(url, 'acme', 'chief');
        },
    };
    return server.start();
}

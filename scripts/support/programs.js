import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

export const step = (text) => console.log(`\n▸ ${text}`);

const shown = (program, { env, cwd = ROOT } = {}) => ({
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
    // On Windows, npm and npx are batch files.
    shell: process.platform === 'win32' && program.startsWith('np'),
});

function endIfFailed(program, args, { status, error }) {
    if (status === 0) return;
    console.error(`\nFailed: ${program} ${args.join(' ').slice(0, 200)} ${error?.message ?? ''}`);
    process.exit(status ?? 1);
}

/** Runs a program with its output shown, and ends this script if it fails. */
export function run(program, args, where) {
    endIfFailed(program, args, spawnSync(program, args, shown(program, where)));
}

/** As `run`, while this script does `work`. */
export async function runBeside(work, program, args, where) {
    const child = spawn(program, args, shown(program, where));
    process.once('exit', () => child.kill());
    work();
    const [status] = await once(child, 'exit');
    endIfFailed(program, args, { status });
}

/** The path of the first of these programs that is on PATH. */
export function findProgram(...names) {
    const folders = process.env.PATH.split(path.delimiter);
    return names
        .flatMap((name) => folders.map((folder) => path.join(folder, name)))
        .find(existsSync);
}

export const findChromium = () =>
    process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium-browser', 'google-chrome');

import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';
import { findProgram, run, step } from './programs.js';

/** The `bin` folder of a conda-forge package, which is installed in the user's cache on first use. */
export function condaBin(spec) {
    const prefix = path.join(homedir(), '.cache/employee-workflow', spec.replace('=', '-'));
    const bin = path.join(prefix, 'bin');
    if (existsSync(bin)) return bin;
    if (!findProgram('micromamba')) {
        console.error(`${spec} comes from conda-forge: install micromamba first.`);
        process.exit(1);
    }
    step(`Installing ${spec}`);
    run('micromamba', ['create', '-y', '-q', '-p', prefix, '-c', 'conda-forge', spec]);
    return bin;
}

export const withOnPath = (bin) => `${bin}${path.delimiter}${process.env.PATH}`;

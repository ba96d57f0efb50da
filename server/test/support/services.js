import { execFileSync, spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Redis from 'ioredis';
import pg from 'pg';
import { findProgram } from '../../../scripts/support/programs.js';
import { openBlobStore } from '../../src/infra/blobs/open.js';
import { eventually } from './eventually.js';
import { S3_KEYS, scratchInstallation } from './installation.js';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

const portsGiven = new Set();

/** Below the range that the system hands out, or a connection could take it before it is used. */
export async function freePort() {
    const port = randomInt(10_000, 32_000);
    if (portsGiven.has(port)) return freePort();
    portsGiven.add(port);
    const server = net.createServer().listen(port, '127.0.0.1');
    const isFree = await once(server, 'listening').then(
        () => true,
        () => false,
    );
    if (!isFree) return freePort();
    await once(server.close(), 'close');
    return port;
}

function need(name) {
    const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
    const inDebian = versions.map((version) => path.join(DEBIAN_POSTGRES, version, 'bin', name));
    const program = findProgram(name) ?? inDebian.findLast(existsSync);
    if (!program) throw new Error(`${name} is not installed: see docs/developing.md`);
    return program;
}

/** A program of our own on loopback, which can be restarted with its data. */
export async function supervise({ url, folder, program, args, options, signal, probe }) {
    let child;
    const kill = () => child.kill(signal);
    async function start() {
        const launch = () => spawn(program, args, { cwd: folder, stdio: 'ignore', ...options });
        child = launch();
        await eventually(() => {
            // It may exit while starting on a busy machine.
            if (child.exitCode !== null) child = launch();
            return probe();
        }, 120_000);
    }
    async function halt() {
        if (kill()) await once(child, 'exit');
    }
    process.once('exit', kill);
    await start();
    return {
        url,
        async restart(whileDown) {
            await halt();
            await whileDown?.();
            await start();
        },
        async stop() {
            await halt();
            rmSync(folder, { recursive: true, force: true });
        },
    };
}

export const scratchFolder = (name) => mkdtempSync(path.join(tmpdir(), `${name}-`));

/** `through` is a command to run it under, such as taskset. */
export async function startPostgres({ through = [] } = {}) {
    const [folder, port] = [scratchFolder('postgres'), await freePort()];
    // PostgreSQL refuses to run as root.
    const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
    const options =
        process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : {};
    if (options.uid) chownSync(folder, options.uid, options.gid);
    const init = ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'];
    execFileSync(need('initdb'), init, { cwd: folder, stdio: 'ignore', ...options });

    const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
    async function probe() {
        const client = new pg.Client(url);
        await client.connect();
        await client.end();
    }
    const flags = ['-D', folder, '-h', '127.0.0.1', '-p', port, '-k', folder, '-N', 300];
    const [program, ...args] = [...through, need('postgres'), ...flags];
    return supervise({
        url,
        folder,
        program,
        args,
        options,
        signal: 'SIGINT',
        probe,
    });
}

export async function startRedis() {
    const port = await freePort();
    const url = `redis://127.0.0.1:${port}`;
    async function probe() {
        const link = new Redis(url, { lazyConnect: true }).on('error', () => {});
        await link.connect().finally(() => link.disconnect());
    }
    const args = ['--bind', '127.0.0.1', '--port', port, '--save', '', '--databases', 10_000];
    return supervise({
        url,
        folder: scratchFolder('redis'),
        program: need('redis-server'),
        args,
        probe,
    });
}

async function startS3() {
    const folder = scratchFolder('s3');
    const credentials = [{ accessKey: S3_KEYS.S3_ACCESS_KEY, secretKey: S3_KEYS.S3_SECRET_KEY }];
    const identities = [
        { name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List', 'Tagging'] },
    ];
    writeFileSync(path.join(folder, 's3.json'), JSON.stringify({ identities }));

    const args = [
        'server',
        '-s3',
        '-s3.config=s3.json',
        '-dir=.',
        '-ip=127.0.0.1',
        '-ip.bind=127.0.0.1',
    ];
    args.push(
        '-s3.port.iceberg=0',
        '-master.telemetry=false',
        '-master.volumeSizeLimitMB=64',
        '-volume.max=5000',
    );
    const ports = {};
    for (const part of ['master', 'volume', 'filer', 's3']) {
        ports[part] = await freePort();
        args.push(`-${part}.port=${ports[part]}`, `-${part}.port.grpc=${await freePort()}`);
    }
    const url = `http://127.0.0.1:${ports.s3}`;
    // It makes buckets some seconds before it can store bytes in them.
    async function probe() {
        const { settings, remove } = await scratchInstallation({ TEST_S3_ENDPOINT: url });
        try {
            const blobs = await openBlobStore(settings);
            await blobs.put(Buffer.from('ready')).finally(() => blobs.close());
        } finally {
            await remove();
        }
    }
    return supervise({ url, folder, program: need('weed'), args, signal: 'SIGKILL', probe });
}

/** All three, with the variables by which `scratchInstallation` finds them. */
export async function startServices() {
    const [postgres, redis, s3] = await Promise.all([startPostgres(), startRedis(), startS3()]);
    return {
        postgres,
        redis,
        variables: {
            TEST_DATABASE_URL: postgres.url,
            TEST_REDIS_URL: redis.url,
            TEST_S3_ENDPOINT: s3.url,
        },
        stop: () => Promise.all([postgres, redis, s3].map((service) => service.stop())),
    };
}

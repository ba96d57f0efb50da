import { randomInt, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

export const S3_KEYS = { S3_ACCESS_KEY: 'test-key', S3_SECRET_KEY: 'test-secret' };

/** Settings that keep bytes in the data folder even when an S3 store is at hand. */
export const WITHOUT_S3 = { S3_ENDPOINT: '', S3_BUCKET: '', S3_ACCESS_KEY: '', S3_SECRET_KEY: '' };

async function onPostgres(url, statement) {
    const client = new pg.Client(url);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/**
 * Settings for an empty installation. It is on one machine, except for the services that are named:
 * TEST_DATABASE_URL, TEST_REDIS_URL and TEST_S3_ENDPOINT.
 */
export async function scratchInstallation(services = process.env) {
    const { TEST_DATABASE_URL, TEST_REDIS_URL, TEST_S3_ENDPOINT } = services;
    const name = `test${randomUUID().slice(0, 8)}`;
    const settings = {
        DATA_DIR: await mkdtemp(path.join(tmpdir(), 'workflow-')),
        PORT: 0,
        RTC_PORT: 0,
        LOG_LEVEL: 'error',
        MIN_FREE_DISK_MB: 0,
        RATE_LIMIT_PER_MINUTE: 1e6,
    };
    if (TEST_DATABASE_URL) {
        await onPostgres(TEST_DATABASE_URL, `create database ${name}`);
        settings.DATABASE_URL = new URL(name, TEST_DATABASE_URL).href;
    }
    if (TEST_REDIS_URL) settings.REDIS_URL = `${TEST_REDIS_URL}/${randomInt(10_000)}`;
    if (TEST_S3_ENDPOINT) {
        Object.assign(settings, { S3_ENDPOINT: TEST_S3_ENDPOINT, S3_BUCKET: name, ...S3_KEYS });
    }

    async function remove() {
        await rm(settings.DATA_DIR, { recursive: true, force: true, maxRetries: 3 });
        if (TEST_DATABASE_URL)
            await onPostgres(TEST_DATABASE_URL, `drop database ${name} with (force)`);
    }
    return { settings, remove };
}

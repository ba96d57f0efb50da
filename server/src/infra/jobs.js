import { afterCommit } from './database/transaction.js';
import { newId, now } from './ids.js';

const POLL_MS = 1000;
// Renewed while a job runs, so another server takes over only from one that died.
const LEASE_MS = 9000;

/**
 * Work that happens after a request and survives a crash. A job runs at least once, on any one
 * server at a time, so it must be safe to repeat.
 */
export function createJobs({ db, log }) {
    const kinds = new Map();
    const running = new Map();
    const stopping = new AbortController();
    let timers = [];
    let claiming = null;
    let claimAgain = false;

    const warn = (err) => log.warn({ err }, 'the job queue could not reach the database');
    const postpone = (id, values) =>
        db.updateTable('jobs').set(values).where('id', '=', id).execute();

    async function perform(job, { run, giveUp, maxAttempts, everyMs }) {
        if (everyMs) {
            await run().catch((err) => log.error({ err, job: job.kind }, 'job failed'));
            return postpone(job.id, { runAt: now(everyMs), attempts: 0 });
        }
        try {
            if (job.attempts > maxAttempts) await giveUp?.(job.payload);
            else await run(job.payload, { signal: stopping.signal });
            await db.deleteFrom('jobs').where('id', '=', job.id).execute();
        } catch (err) {
            if (stopping.signal.aborted) {
                return postpone(job.id, { runAt: now(), attempts: job.attempts - 1 });
            }
            log.warn({ err, job: job.kind }, 'job failed');
            const wait = job.attempts === maxAttempts ? 0 : 500 * 2 ** Math.min(job.attempts, 12);
            await postpone(job.id, { runAt: now(wait) });
        }
    }

    async function claimNext(kind) {
        const due = await db
            .selectFrom('jobs')
            .select(['id', 'runAt'])
            .where('kind', '=', kind)
            .where('runAt', '<=', now())
            .orderBy('runAt')
            .limit(1)
            .executeTakeFirst();
        if (!due || running.has(due.id)) return undefined;
        const claimed = await db
            .updateTable('jobs')
            .set((eb) => ({ runAt: now(LEASE_MS), attempts: eb('attempts', '+', 1) }))
            .where('id', '=', due.id)
            .where('runAt', '=', due.runAt)
            .returningAll()
            .executeTakeFirst();
        return claimed ?? claimNext(kind);
    }

    async function claimDue() {
        for (const [kind, definition] of kinds) {
            while (definition.active < definition.concurrency && timers.length) {
                const job = await claimNext(kind);
                if (!job) break;
                definition.active += 1;
                const done = perform(job, definition).catch(warn);
                running.set(job.id, done);
                done.then(() => {
                    definition.active -= 1;
                    running.delete(job.id);
                    wake();
                });
            }
        }
    }

    function wake() {
        claimAgain = true;
        claiming ??= new Promise((resolve) => setImmediate(resolve)).then(async () => {
            claimAgain = false;
            await claimDue().catch(warn);
            claiming = null;
            if (claimAgain) wake();
        });
    }

    function renewLeases() {
        for (const id of running.keys()) postpone(id, { runAt: now(LEASE_MS) }).catch(warn);
    }

    const insert = (tx, id, kind, payload, runAt) =>
        tx
            .insertInto('jobs')
            .values({ id, kind, payload: JSON.stringify(payload), runAt })
            .onConflict((conflict) => conflict.doNothing())
            .execute();

    const define = (kind, definition) =>
        void kinds.set(kind, { concurrency: 1, maxAttempts: 5, ...definition, active: 0 });

    return {
        /** `run(payload, {signal})` is retried with backoff; after `maxAttempts`, `giveUp` runs. */
        define,
        /** Housekeeping that one server does at a time, first soon after its first start. */
        every: (kind, everyMs, run) => define(kind, { everyMs, run }),
        async enqueue(tx, kind, payload, { delayMs = 0 } = {}) {
            await insert(tx, newId(), kind, payload, now(delayMs));
            if (tx.isTransaction) afterCommit(tx, wake);
            else wake();
        },
        async start() {
            for (const [kind, { everyMs }] of kinds) {
                if (everyMs) await insert(db, kind, kind, {}, now());
            }
            timers = [setInterval(wake, POLL_MS), setInterval(renewLeases, LEASE_MS / 3)];
            wake();
        },
        async stop() {
            timers.splice(0).forEach(clearInterval);
            stopping.abort();
            await claiming;
            await Promise.all(running.values());
        },
    };
}

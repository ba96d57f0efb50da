import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { queued } from './person.js';
import { sha256 } from './sha256.js';

const MAX_WRITES = 200_000;

export async function allMessages(person, conversationId) {
    const messages = [];
    for (
        let page, after = 0;
        (page = await person.list(
            `/conversations/${conversationId}/messages?limit=200&after=${after}`,
        )).length;
    ) {
        messages.push(...page);
        after = page.at(-1).seq;
    }
    return messages.filter(({ kind }) => kind === 'text');
}

async function allFiles(person) {
    const files = [];
    for (let cursor = ''; cursor !== null;) {
        const page = await person.get(`/files?limit=200${cursor && `&cursor=${cursor}`}`);
        files.push(...page.items);
        cursor = page.nextCursor;
    }
    return files;
}

/**
 * Sends messages and uploads files until `stop`, repeating each write with its key until it is
 * acknowledged, as a phone does. `acknowledged` grows as it goes.
 */
export function startWorkload(person, conversationId) {
    const acknowledged = { texts: [], files: new Map() };
    let running = true;
    let count = 0;

    async function untilAcknowledged(write) {
        for (let attempt = 0; ; attempt += 1) {
            try {
                return await write();
            } catch (error) {
                if (attempt === 2400) throw error;
                await sleep(50);
            }
        }
    }
    async function sendText() {
        const message = { kind: 'text', body: `message ${(count += 1)}`, ...queued() };
        await untilAcknowledged(() =>
            person.post(`/conversations/${conversationId}/messages`, message),
        );
        acknowledged.texts.push(message.body);
    }
    async function uploadFile() {
        const name = `file ${(count += 1)}.bin`;
        const bytes = Buffer.alloc(200_000, `\0${name}`);
        const file = {
            name,
            uploadId: await untilAcknowledged(() => person.upload(bytes)),
            ...queued(),
        };
        await untilAcknowledged(() => person.post('/files', file));
        acknowledged.files.set(name, sha256(bytes));
    }
    const loops = [sendText, sendText, sendText, uploadFile].map(async (write) => {
        while (running && count < MAX_WRITES) await write();
    });

    return {
        acknowledged,
        stop() {
            running = false;
            return Promise.all(loops);
        },
    };
}

/** Each acknowledged write is there with its bytes intact, and no write is there twice. */
export async function assertKept(person, conversationId, acknowledged) {
    const texts = (await allMessages(person, conversationId)).map(({ body }) => body);
    const stored = new Set(texts);
    assert.equal(stored.size, texts.length, 'a message was stored twice');
    assert.deepEqual(
        acknowledged.texts.filter((text) => !stored.has(text)),
        [],
    );

    const files = new Map((await allFiles(person)).map(({ name, id }) => [name, id]));
    for (const [name, hash] of acknowledged.files) {
        assert.equal(
            sha256((await person.must('GET', `/files/${files.get(name)}/content`)).bytes),
            hash,
            name,
        );
    }
}

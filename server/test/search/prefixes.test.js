import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { MAX_COMPLETIONS } from '../../src/features/search/completions.js';
import { fullTextIndex } from '../../src/features/search/fullText.js';
import { startTestServer } from '../support/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const index = fullTextIndex('searchIndexFiles');
const put = (entries) => index.put(server.context.db, entries);

async function idsFound(match) {
    const load = (ids) => ids.map((id) => ({ id }));
    const hits = await index.find(server.context.db, match, { count: 1000, load });
    return hits.map(({ item }) => item.id).sort();
}

test('a prefix of any length finds just the entries with a word that starts with it', async () => {
    const letter = fc.constantFrom('a', 'я', '𐐨');
    const word = fc.string({ unit: letter, minLength: 1, maxLength: 6 });
    const words = (maxLength) => fc.array(word, { minLength: 1, maxLength, size: 'max' });
    const id = fc.nat(30).map(String);
    const unless = fc.option(words(2), { nil: undefined, freq: 2 });
    const stored = new Map();
    const hasAll = (entryId, prefixes) =>
        prefixes.every((prefix) => stored.get(entryId).some((one) => one.startsWith(prefix)));

    async function changeAndSearch(putId, tokens, removedId, prefixes, unless) {
        await put([{ id: putId, words: ['#random', ...tokens].join(' ') }]);
        await index.remove(server.context.db, [removedId]);
        stored.set(putId, tokens).delete(removedId);

        const expected = [...stored.keys()].filter(
            (entryId) => hasAll(entryId, prefixes) && !(unless && hasAll(entryId, unless)),
        );
        const found = await idsFound({ prefixes, unless, scopes: [['#random']] });
        assert.deepEqual(found, expected.sort());
    }
    await fc.assert(fc.asyncProperty(id, words(40), id, words(2), unless, changeAndSearch), {
        seed: 1,
        numRuns: 300,
    });
});

test('a prefix finds every word that goes on from it, however many there are', async () => {
    const ids = [];
    for (let number = 0; number < MAX_COMPLETIONS + 3; number += 1) {
        const id = `order${number}`;
        ids.push(id);
        await put([{ id, words: `${id} batch${number}` }]);
        assert.deepEqual(await idsFound({ prefixes: ['order', 'batch'], scopes: [] }), ids.sort());
    }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { audienceOf, quoteOf, withReaction } from './chat.js';
import { describeEvent, EVERYONE, findMentions, mentionText } from './chatText.js';

const person = (id, fullName, username = id) => ({ id, fullName, username, active: true });
const PEOPLE = [
    person('mai', 'Mai Tran'),
    person('long', 'Mai Tran Le', 'm.le'),
    person('wei', '王伟'),
    person('sam1', 'Sam Roe'),
    person('sam2', 'Sam Roe'),
];
const mentioned = (body) => findMentions(body, PEOPLE).map(({ userId }) => userId);

test('a mention is the longest whole name after an @ that starts a word', () => {
    assert.deepEqual(mentioned('@mai tran le, @Mai Tran. (@m.le) @all!'), [
        'long',
        'mai',
        'long',
        EVERYONE,
    ]);
    assert.deepEqual(mentioned('请@王伟看一下'), ['wei']);
    assert.deepEqual(mentioned('x@mai @maize @mai.tran @allow https://a.example/@mai'), []);
});

test('what the picker inserts mentions that person alone, whatever surrounds it', () => {
    assert.equal(mentionText(PEOPLE[3], PEOPLE), '@sam1');
    const words = fc.string().filter((text) => !text.includes('@'));
    fc.assert(
        fc.property(fc.constantFrom(...PEOPLE), words, words, (chosen, before, after) => {
            const mention = mentionText(chosen, PEOPLE);
            const start = before.length + 1;
            assert.deepEqual(findMentions(`${before} ${mention}, ${after}`, PEOPLE), [
                { start, end: start + mention.length, userId: chosen.id },
            ]);
        }),
        { seed: 1 },
    );
});

test("reactions hold each person's latest choice for each emoji, once", () => {
    const change = fc.record({
        userId: fc.constantFrom('a', 'b', 'c'),
        emoji: fc.constantFrom('👍', '🎉'),
        on: fc.boolean(),
    });
    fc.assert(
        fc.property(fc.array(change), (changes) => {
            const latest = new Map(changes.map(({ userId, emoji, on }) => [emoji + userId, on]));
            const reactions = changes.reduce(withReaction, []);
            assert.deepEqual(
                reactions.flatMap(({ emoji, userIds }) => userIds.map((id) => emoji + id)).sort(),
                [...latest.keys()].filter((key) => latest.get(key)).sort(),
            );
            assert.ok(reactions.every(({ userIds }) => userIds.length));
        }),
        { seed: 1 },
    );
});

test('a message is for the other active members who were there when it was sent', () => {
    const conversation = { memberIds: ['a', 'b', 'c', 'd'], joinedSeqs: { d: 7 } };
    const people = { a: { active: true }, b: { active: true }, c: {}, d: { active: true } };
    assert.deepEqual(audienceOf({ senderId: 'a', seq: 7 }, conversation, people), ['b']);
    assert.deepEqual(audienceOf({ senderId: 'a', seq: 8 }, conversation, people), ['b', 'd']);
});

test('a quote is cut between characters', () => {
    assert.equal(quoteOf({ body: `a${'😀'.repeat(300)}` }).body, `a${'😀'.repeat(199)}`);
});

test('a system line names a few people and counts the rest', () => {
    const added = (letters) =>
        describeEvent({ senderId: 'X', event: { type: 'added', userIds: [...letters] } }, String);
    assert.deepEqual(['A', 'AB', 'ABCD', 'ABCDE'].map(added), [
        'X added A',
        'X added A and B',
        'X added A, B, C and D',
        'X added A, B, C and 2 others',
    ]);
});

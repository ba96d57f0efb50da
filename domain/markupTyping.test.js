import assert from 'node:assert/strict';
import { test } from 'node:test';
import { completeMention, mentionBeingTyped } from './markupTyping.js';

test('a mention is offered while its name is typed, anywhere in the text', () => {
    assert.deepEqual(mentionBeingTyped('', '@'), { start: 0, end: 1, query: '' });
    assert.equal(mentionBeingTyped('hi @An', 'hi @Ann').query, 'Ann');
    assert.equal(mentionBeingTyped('hi @Lan ', 'hi @Lan T').query, 'Lan T');

    const middle = mentionBeingTyped('ask @ today', 'ask @l today');
    assert.deepEqual(completeMention('ask @l today', middle, '@Lan Trần'), {
        text: 'ask @Lan Trần today',
        caret: 14,
    });
});

test('an address or a finished mention offers nothing', () => {
    assert.equal(mentionBeingTyped('mai', 'mai@'), null);
    assert.equal(mentionBeingTyped('@Lan Trần', '@Lan Trần '), null);
    assert.equal(mentionBeingTyped('@Lan Trần ', '@Lan Trần h'), null);
});

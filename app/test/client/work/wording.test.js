import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeTaskEdit } from '../../../src/stores/work/tasks.js';
import { describeAuditEntry } from '../../../src/utils/auditWording.js';
import { dialLink } from '../../../src/utils/dialling.js';

test('a number is dialled without its trunk zero, and its extension after a pause', () => {
    assert.equal(dialLink('+49 (0)30 123-4567'), 'tel:+49301234567');
    assert.equal(dialLink('(0)30 1234567'), 'tel:0301234567');
    assert.equal(dialLink('+1 (202) 555-0110 x12'), 'tel:+12025550110,12');
});

test('an unsent task edit shows what was typed, so that it can be copied', () => {
    const checklist = [{ id: 'a', text: 'Aisle 1' }];
    const changes = { status: 'in_progress', description: 'Use the scanner', checklist };
    assert.equal(
        describeTaskEdit({ title: 'Count', changes }),
        'Task "Count"\nStatus: in progress\nDescription: Use the scanner\nNew item: Aisle 1',
    );
});

test('the audit log names what happened', () => {
    const describe = (action, details) => describeAuditEntry({ action, details }, {});
    assert.equal(describe('account.changed', { active: false }).title, 'Account disabled');
    assert.equal(
        describe('company.changed', { workingDays: [1, 7], approvalLevels: { leave: 2 } }).summary,
        'Working days: Mon, Sun · Approval levels: leave 2',
    );
});

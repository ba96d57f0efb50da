import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { importStaff } from '../../src/features/people/importStaff.js';
import { operatorFor } from '../../src/features/people/operator.js';
import { readStaffList } from '../../src/features/people/staffList.js';
import { runCommand } from '../support/command.js';
import { startTestServer } from '../support/server.js';

const LIST = `username,full name,email,phone,role,manager
lan,"Trần, Lan",lan@acme.example,+84 90 123,employee,juergen
juergen,Jürgen Weiß,,,Manager,
`;
const cellsOf = (bytes) => readStaffList(Buffer.from(bytes)).map(({ cells }) => cells);
const withSeparator = (separator) => LIST.replace(/,(?! )/g, separator);

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function load(code, text) {
    const operator = await operatorFor(server.context.db, code);
    return importStaff(server.context, operator, readStaffList(Buffer.from(text)), {});
}
const byUsername = async (admin) =>
    Object.fromEntries((await admin.list('/users')).map((user) => [user.username, user]));

test('a list reads the same however a spreadsheet saved it', () => {
    const expected = cellsOf(LIST);
    assert.equal(expected[0].fullName, 'Trần, Lan');
    const saved = {
        semicolons: withSeparator(';'),
        'UTF-8 with a mark': `\ufeff${LIST}`,
        'UTF-16 with tabs': Buffer.from(
            `\ufeff${withSeparator('\t').replaceAll('\n', '\r\n')}`,
            'utf16le',
        ),
        'big-endian UTF-16': Buffer.from(`\ufeff${LIST}`, 'utf16le').swap16(),
        'title and empty rows': `Staff "2027";;\n\n${LIST.replace('\njuergen', '\n,,,,,\n\njuergen')}`,
        'other headings': LIST.replace(
            'username,full name,email',
            '"User Name", FULL_NAME ,E-Mail',
        ),
    };
    for (const [how, bytes] of Object.entries(saved))
        assert.deepEqual(cellsOf(bytes), expected, how);
    assert.deepEqual(cellsOf('Team;Name;Username\nOps;Lan;lan'), [
        { fullName: 'Lan', username: 'lan' },
    ]);
});

test('text that would be garbled, or has no header, is refused with the cause', () => {
    assert.throws(
        () => cellsOf(Buffer.from('username,name\nj,Jürgen', 'latin1')),
        /line 2 is not UTF-8/,
    );
    assert.throws(() => cellsOf('lan,Lan'), /no header row/);
});

test('the command has a dry run, gives passwords once, and can be repeated', async () => {
    const { code, admin } = await server.company();
    const file = path.join(server.settings.DATA_DIR, 'staff.csv');
    await writeFile(file, LIST);
    const run = (...extra) =>
        runCommand(server.settings, ['users', 'import', file, '--company', code, ...extra]);

    assert.match((await run('--dry-run')).out, /nothing saved: 2 new/);
    assert.equal((await admin.list('/users')).length, 1);

    const [, password] = (await run()).out.match(/lan {2}(\S+)/);
    assert.equal((await server.signIn(code, 'lan', password)).user.mustChangePassword, true);
    const { lan, juergen, chief } = await byUsername(admin);
    assert.deepEqual(
        [lan.managerId, juergen.role, juergen.fullName, chief.active],
        [juergen.id, 'manager', 'Jürgen Weiß', true],
    );

    assert.equal((await run()).out, 'Imported: 0 new, 0 updated, 2 unchanged\n');
});

test('faults are listed by line, and nothing is imported', async () => {
    const { code, admin } = await server.company();
    const faulty = `${LIST}tom,Tom,,,boss,\nLAN,Lan again,,,,\nivy,Ivy,,,,ghost\nal,Al,Smith,al@acme.example,,,x`;
    await assert.rejects(
        load(code, faulty),
        /line 4: Choose.*\nline 5: .*line 2\nline 6: .*ghost.*\nline 7: .*more cells/,
    );
    await assert.rejects(
        load(code, 'username,name,manager\na,A,b\nb,B,a'),
        /line 3: Nobody can report/,
    );
    assert.equal((await admin.list('/users')).length, 1);
});

test('a later list may swap managers, and leaves alone the columns that it lacks', async () => {
    const { code, admin } = await server.company();
    await load(code, LIST);
    await load(code, 'username,name,manager\njuergen,Jürgen Weiß,lan\nlan,Lan Trần,');
    const { lan, juergen } = await byUsername(admin);
    assert.deepEqual(
        [juergen.managerId, lan.managerId, lan.email, juergen.role],
        [lan.id, null, 'lan@acme.example', 'manager'],
    );
});

test('a locked-out admin is given a new password', async () => {
    const { code, admin } = await server.company();
    const { out } = await runCommand(server.settings, [
        'users',
        'reset-password',
        'Chief',
        '--company',
        code,
    ]);
    const recovered = await server.signIn(code, 'chief', out.match(/Password: (\S+)/)[1]);
    assert.equal(recovered.user.mustChangePassword, true);
    assert.equal(await admin.status('GET', '/users'), 401);
});

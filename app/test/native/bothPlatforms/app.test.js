import {
    loaded,
    native,
    openLink,
    press,
    signIn,
    type,
    withSampleServer,
} from '../support/wholeApp.js';
import { createHash, randomBytes } from 'node:crypto';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../../src/App.js';
import { stackScreens, tabs } from '../../../src/navigation/routes/index.js';
import { PdfFrame } from '../../../src/platform/files/PdfFrame.js';
import { leaveInCache } from '../support/fileModules.js';

const sample = withSampleServer();
const faults = [];

beforeEach(() => {
    // Replies from a real server arrive whenever they like, and so outside act().
    jest.spyOn(console, 'error').mockImplementation((...words) => {
        if (!/\bact\(/.test(words[0])) faults.push(words.join(' '));
    });
    render(<App />);
});
afterEach(async () => {
    await native.RNAsyncStorage.removeValues('device', ['accounts']);
    expect(faults.splice(0)).toEqual([]);
});

/** The API route whose sample record a screen shows, by the first part of the screen's address. */
const RECORDS = {
    chats: 'GET /conversations/:id/messages',
    files: 'GET /files/:id',
    folders: 'GET /folders/:id',
    tasks: 'GET /tasks/:id',
    news: 'GET /posts/:id',
    requests: 'GET /requests/:id',
    calls: 'GET /calls/:id',
    directory: 'GET /users/:id',
    account: 'GET /users/:id',
    attendance: 'GET /users/:id',
    'hand-over': 'GET /users/:id',
    signatures: 'GET /signature-flows/:id',
    'request-signatures': 'GET /files/:id',
};

function addressOf({ name, path }) {
    return path.replace(/:\w+\??/g, () => {
        const id = sample.ids[RECORDS[path.split('/')[0]]];
        if (!id) throw new Error(`Add the record that ${name} shows to RECORDS`);
        return id;
    });
}

test.each(['member', 'admin'])(
    'every screen opens by its link, for a signed-in %s',
    async (role) => {
        await signIn(sample[role]);
        for (const route of [...tabs, ...stackScreens]) {
            await openLink(addressOf(route));
            await waitFor(() => screen.UNSAFE_getByType(route.component));
            // A PDF's pages are drawn inside a WebView, which does not run here.
            const showsPdf = route.name === 'Sign' && role === 'member';
            if (showsPdf) await waitFor(() => screen.UNSAFE_getByType(PdfFrame));
            else await loaded();
            expect([route.name, faults, screen.queryByText('This screen stopped working')]).toEqual(
                [route.name, [], null],
            );
            await openLink('chats');
        }
    },
);

test('a person signs in, chats and uploads a file, and their colleague gets both', async () => {
    const { member, manager, url } = sample;
    const asManager = async (route, body) => {
        const headers = {
            authorization: `Bearer ${manager.accessToken}`,
            'content-type': 'application/json',
        };
        const method = body ? 'POST' : 'GET';
        return (await fetch(url + route, { method, headers, body: JSON.stringify(body) })).json();
    };
    const { id } = await asManager('/conversations', {
        memberIds: [member.id],
        isGroup: true,
        title: 'Dock 2',
    });
    const messages = `/conversations/${id}/messages`;
    const latest = async () => (await asManager(messages)).items.at(-1);

    await signIn(member);
    await press(/^Chats/, 'tab');
    await press(/^Dock 2/);
    await type('Message', 'Pallet 14 arrived');
    await press('Send');
    await waitFor(async () => expect((await latest()).body).toBe('Pallet 14 arrived'));
    await act(() => asManager(messages, { kind: 'text', body: 'Send me the note' }));
    await screen.findByText(/Send me the note/);

    const content = randomBytes(5 * 1024 * 1024);
    native.RNDocumentPicker.pick.mockResolvedValue([
        { uri: 'content://note', name: 'Phiếu giao.bin', type: null, size: content.length },
    ]);
    native.RNDocumentPicker.keepLocalCopy.mockResolvedValue([
        { status: 'success', localUri: leaveInCache('picked.bin', content) },
    ]);
    await press('Attach');
    await press('Files');
    await screen.findByText('Phiếu giao.bin');
    await press('Send');
    await waitFor(async () => expect((await latest()).kind).toBe('file'));

    expect(await asManager(`/files/${(await latest()).attachmentId}`)).toMatchObject({
        name: 'Phiếu giao.bin',
        sha256: createHash('sha256').update(content).digest('hex'),
    });
});

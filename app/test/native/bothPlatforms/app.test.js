import {
    loaded,
    moveApp,
    native,
    openLink,
    press,
    signIn,
    type,
    withSampleServer,
} from '../support/wholeApp.js';
import { createHash, randomBytes } from 'node:crypto';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../../src/App.js';
import { stackScreens, tabs } from '../../../src/navigation/routes/index.js';
import { PdfFrame } from '../../../src/platform/files/PdfFrame.js';
import { leaveInCache } from '../support/fileModules.js';
import { nodeFetch, sockets } from '../support/phoneRuntime.js';

const sample = withSampleServer();
const faults = [];
const roundButton = require('../../../src/components/common/RoundButton.js');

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

function addressOf({ name, path: config }) {
    const path = config.path ?? config;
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

async function asManager(route, body) {
    const headers = {
        authorization: `Bearer ${sample.manager.accessToken}`,
        'content-type': 'application/json',
    };
    const request = { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) };
    return (await nodeFetch(sample.url + route, request)).json();
}

/** Signs the member in and opens a new group with the manager. Gives its messages' route. */
async function enterGroup(title) {
    const group = { memberIds: [sample.member.id], isGroup: true, title };
    const { id } = await asManager('/conversations', group);
    await signIn(sample.member);
    await press(/^Chats/, 'tab');
    await press(new RegExp(`^${title}`));
    return `/conversations/${id}/messages`;
}

test('a person signs in, chats and uploads a file, and their colleague gets both', async () => {
    const messages = await enterGroup('Dock 2');
    const latest = async () => (await asManager(messages)).items.at(-1);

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

test('a screen that throws shows a way back, and keeps the draft that was being typed', async () => {
    await enterGroup('Dock 3');
    const fault = jest.spyOn(roundButton, 'RoundButton').mockImplementation(() => null.icon);
    await type('Message', 'Half a thought');
    await screen.findByText('This screen stopped working');
    fault.mockRestore();
    faults.length = 0;

    await press('Go back');
    await press(/^Dock 3/);
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('a call goes on in the background, and what was missed there shows on return', async () => {
    const { InCallManager, NotifeeApiModule, WebRTCModule } = native;
    const messages = await enterGroup('Dock 4');
    await press('Call');
    await waitFor(() => expect(InCallManager.start).toHaveBeenCalled());
    await press('Back');

    await moveApp('background');
    sockets.forEach((socket) => socket.terminate());
    await act(() => asManager(messages, { kind: 'text', body: 'The gate is open' }));
    await moveApp('active');
    await screen.findByText(/The gate is open/);

    const services = NotifeeApiModule.displayNotification.mock.calls.filter(
        ([{ android }]) => android?.asForegroundService,
    );
    expect(services).toHaveLength(Platform.OS === 'android' ? 1 : 0);
    expect(WebRTCModule.mediaStreamTrackRelease).not.toHaveBeenCalled();
    await press('Return to call');
    await press('Hang up');
    await waitFor(() => expect(InCallManager.stop).toHaveBeenCalled());
});

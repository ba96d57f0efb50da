import assert from 'node:assert/strict';
import { test } from 'node:test';
import { speak } from '../support/caller.js';
import { eventually } from '../support/eventually.js';
import { startTestServer } from '../support/server.js';

test('a removed member is cut off, and whoever takes their seat is heard', async (t) => {
    const server = await startTestServer();
    t.after(server.stop);
    const people = await (await server.company()).staff('Ana', 'Ben', 'Cam');
    const [ana, ben, cam] = people;
    const group = await ana.post('/conversations', { memberIds: [ben.id, cam.id] });
    const [liveAna, liveBen, liveCam] = await Promise.all(people.map((person) => person.connect()));
    const { id: callId } = await liveAna.ask('call:start', { conversationId: group.id });
    await liveBen.ask('call:join', { callId });
    const [byAna, byBen] = [
        await speak(t, liveAna, callId, 'ana'),
        await speak(t, liveBen, callId, 'ben'),
    ];
    await eventually(() => byAna.heard.has('ben') && byBen.heard.has('ana'));

    await ana.delete(`/conversations/${group.id}/members/${ben.id}`);
    await eventually(byBen.hearsNobody);
    await liveCam.ask('call:join', { callId });
    const byCam = await speak(t, liveCam, callId, 'cam');
    await eventually(() => byAna.heard.has('cam') && byCam.heard.has('ana'));

    const heard = [byAna, byBen, byCam].map((person) => [...person.heard]);
    assert.deepEqual(heard, [['ben', 'cam'], ['ana'], ['ana']]);
});

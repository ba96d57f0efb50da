import assert from 'node:assert/strict';
import { chatOf, scrollToTop, stateOf, timelineOf } from '../chat.js';
import { startPhone } from '../phone.js';

/** Holds at every moment, whatever the network does. */
export function checkTimelines({ timelines }) {
    for (const { messages } of Object.values(timelines)) {
        assert.equal(
            new Set(messages.map(({ key }) => key)).size,
            messages.length,
            'a bubble twice',
        );
        const seqs = messages.map(({ seq }) => seq ?? Infinity);
        assert.ok(
            seqs.every((seq, index) => !index || seqs[index - 1] <= seq),
            'bubbles out of order',
        );
    }
}

async function compareTimeline(phone, fresh, conversation, toTheTop) {
    const { id } = conversation;
    const closers = [phone, fresh].map((device) => chatOf(device).open(id));
    // A window far back is joined to the rest as the user scrolls down.
    while (stateOf(phone).timelines[id].hasNewer) await chatOf(phone).loadNewer(id);
    if (toTheTop) await scrollToTop(phone, conversation);

    const { messages: held, hasOlder } = stateOf(phone).timelines[id];
    const isShort = () => timelineOf(fresh, conversation).length < held.length || !hasOlder;
    while (isShort() && stateOf(fresh).timelines[id].hasOlder) await chatOf(fresh).loadOlder(id);
    const truth = timelineOf(fresh, conversation);
    assert.deepEqual(held, hasOlder ? truth.slice(-held.length) : truth);
    closers.forEach((close) => close());
}

/** Fails unless the phone shows exactly what a new sign-in of the same person does. */
export async function compareWithFreshSignIn(server, { phone, person, drafts }, toTheTop) {
    const fresh = await startPhone(null, server, person);
    try {
        const { list, badge, documents } = stateOf(phone);
        assert.deepEqual(list, stateOf(fresh).list);
        assert.equal(badge, stateOf(fresh).badge);
        for (const conversation of list)
            await compareTimeline(phone, fresh, conversation, toTheTop);

        Object.keys(documents).forEach(chatOf(fresh).watchDocument);
        await fresh.workspace.sync.pull();
        assert.deepEqual(documents, stateOf(fresh).documents);
        for (const [id, text] of Object.entries(drafts)) {
            assert.equal(stateOf(phone).drafts[id]?.text, text);
        }
    } finally {
        await fresh.stop();
    }
}

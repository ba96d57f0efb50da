import { createGroup, textsOf } from '../../../server/test/support/chat.js';
import { eventually } from '../../../server/test/support/eventually.js';
import { startPhone } from './phone.js';

export const chatOf = (phone) => phone.workspace.chat;
export const stateOf = (phone) => chatOf(phone).getState();
export const rowOf = (phone, { id }) => stateOf(phone).conversations[id];
export const timelineOf = (phone, { id }) => stateOf(phone).timelines[id]?.messages ?? [];
export const shownTexts = (phone, conversation) => textsOf(timelineOf(phone, conversation));

/** Resolves once the phone has nothing more that it could send, and has caught up. */
export async function settled(phone) {
    const { outbox, transfers, sync } = phone.workspace;
    const isIdle = (queue) => queue.getState().items.every(({ failure }) => failure);
    await eventually(() => isIdle(transfers) && isIdle(outbox));
    await eventually(() => sync.pull());
}

export const connected = (phone) => eventually(() => phone.workspace.realtime.isConnected());

export async function scrollToTop(phone, { id }) {
    while (stateOf(phone).timelines[id].hasOlder) await chatOf(phone).loadOlder(id);
}

/** Ann and Bob in a group of a new company, and Ann's phone with that group on screen. */
export async function startScene(t, server) {
    const company = await server.company();
    const [ann, bob] = await company.staff('Ann Lee', 'Bob Ray');
    const group = await createGroup(ann, [bob]);
    const phone = await startPhone(t, server, ann);
    await connected(phone);
    chatOf(phone).open(group.id);
    return { company, ann, bob, group, phone };
}

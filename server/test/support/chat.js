import sharp from 'sharp';
import { queued } from './person.js';

export const createGroup = (admin, members, details) =>
    admin.post('/conversations', {
        memberIds: members.map(({ id }) => id),
        isGroup: true,
        title: 'Team',
        ...details,
    });

export const openDirect = (person, colleague) =>
    person.post('/conversations', { memberIds: [colleague.id] });

export const say = (person, { id }, body, details) =>
    person.post(`/conversations/${id}/messages`, { kind: 'text', body, ...queued(), ...details });

/** Sends many messages in order, without waiting for each. */
export async function sayMany(person, { id }, bodies) {
    const { ask, socket } = await person.connect();
    const sends = bodies.map((body) => ask('message:send', { conversationId: id, body }));
    return Promise.all(sends).finally(() => socket.disconnect());
}

export const numbered = (count, word = 'message') =>
    Array.from({ length: count }, (_, index) => `${word} ${index + 1}`);

export const textsOf = (messages) =>
    messages.filter(({ kind, body }) => kind === 'text' && body).map(({ body }) => body);

/** Every message that this person may see, oldest first. */
export async function wholeHistory(person, { id }) {
    const messages = [];
    for (let cursor = 'after:0'; cursor;) {
        const page = await person.get(`/conversations/${id}/messages?limit=200&cursor=${cursor}`);
        messages.push(...page.items);
        cursor = page.nextCursor;
    }
    return messages;
}

export const summaryOf = (person, { id }) => person.get(`/conversations/${id}`);

export const samplePhoto = () =>
    sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
        .png()
        .toBuffer();

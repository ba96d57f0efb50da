import * as api from '../../server/test/support/chat.js';
import { button, expect, field, tab } from './fixtures.js';

const startingWith = (words) => new RegExp(`^${words.replace(/[^\p{L}\p{N} ]/gu, '.')}`);

export const chatRow = (page, title) => button(page, startingWith(title));

/** A message with its reactions and notes. One that only quotes those words is not it. */
export const bubble = (page, words) =>
    page
        .getByRole('article')
        .filter({ hasText: words })
        .filter({
            hasNot: page
                .getByRole('button', { name: /^Go to the quoted/ })
                .filter({ hasText: words }),
        });

export const sheet = (page, name) => page.getByRole('dialog', { name });

export async function openChat(page, title) {
    await tab(page, 'Chats').click();
    await chatRow(page, title).click();
    await expect(button(page, 'Chat info')).toBeVisible();
}

export async function say(page, words) {
    await field(page, 'Message').fill(words);
    await button(page, 'Send').click();
    await expect(field(page, 'Message')).toHaveValue('');
}

export async function messageAction(page, words, action) {
    await bubble(page, words).getByRole('button', { name: 'Message options' }).click();
    await button(sheet(page), action).click();
}

export async function chatAction(page, title, action) {
    await chatRow(page, title).click({ button: 'right' });
    await button(sheet(page), action).click();
}

const withPath = (conversation) => ({
    ...conversation,
    path: `chats/${conversation.id}`,
    say: (person, body, details) => api.say(person, conversation, body, details),
});

/**
 * A group made through the API, with its screen's `path`. `say(person, body, details?)` posts to
 * it.
 */
export const makeGroup = (admin, title, members, rules) =>
    api.createGroup(admin, members, { title, ...rules }).then(withPath);

export const makeDirect = (person, colleague) => api.openDirect(person, colleague).then(withPath);

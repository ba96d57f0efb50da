import { createStore } from 'zustand/vanilla';
import { isWritten } from '../../../../domain/chat.js';
import { DEFAULT_PAGE_SIZE } from '../../../../domain/limits.js';
import { followDocumentCards } from './documentCards.js';
import { createDrafts } from './drafts.js';
import { followServer } from './following.js';
import { createGroupActions } from './groups.js';
import { createHistory } from './history.js';
import { followOnline } from './online.js';
import { defineOutboxTypes } from './outboxTypes.js';
import { createReplica } from './replica.js';
import { followTyping } from './typing.js';
import { createViews } from './views.js';
import { createWrites } from './writes.js';

const newestFirst = (a, b) => (a.sentAt < b.sentAt) - (a.sentAt > b.sentAt) || b.seq - a.seq;

/**
 * The replica holds only what the server has said, the outbox and the upload queue hold what it has
 * yet to hear, and the store's state is worked out from the two.
 */
export function addChat(workspace) {
    const store = createStore(() => ({
        loaded: false,
        conversations: {},
        list: [],
        badge: 0,
        timelines: {},
        drafts: {},
        typing: {},
        online: {},
        documents: {},
    }));
    const replica = createReplica(workspace, (ids) => views.publish(ids));
    const views = createViews(workspace, store, replica);
    const server = followServer(workspace, replica);
    const { leaveWindow, ...history } = createHistory(workspace, store, replica, server);
    defineOutboxTypes(workspace, server);
    followOnline(workspace, store);

    function heldMessages(conversationId) {
        const thread = replica.threads.get(conversationId);
        return thread ? views.heldMessages(thread) : [];
    }

    const findMessage = (conversationId, idOrKey) =>
        heldMessages(conversationId).find(({ id, key }) => id === idOrKey || key === idOrKey);

    function searchCache(matches, { conversationId, limit = DEFAULT_PAGE_SIZE } = {}) {
        const isHit = (message) =>
            isWritten(message) &&
            !message.deletedAt &&
            matches(`${message.body}\n${message.attachment?.name ?? ''}`);
        const ids = conversationId ? [conversationId] : [...replica.threads.keys()];
        return ids.flatMap(heldMessages).filter(isHit).sort(newestFirst).slice(0, limit);
    }

    workspace.chat = {
        ...store,
        ...history,
        ...createWrites(workspace, store, { findMessage, leaveWindow }),
        ...createGroupActions(workspace, store),
        open: replica.open,
        searchCache,
        saveDraft: createDrafts(workspace, store),
        announceTyping: followTyping(workspace, store),
        watchDocument: followDocumentCards(workspace, store),
    };
}

import assert from 'node:assert/strict';

/** What the users asked for since the last check, to hold against what the server stored. */
export function createLedger(tally) {
    const sends = new Map();
    const removals = [];
    const reactions = new Map();
    const refusedKeys = new Set();
    const refusedEditIds = new Set();
    const uncertain = new Set();
    const idsByConversation = new Map();
    let unchecked = new Set();
    let texts = 0;

    const isUncertain = (user, conversationId) => uncertain.has(`${user.id} ${conversationId}`);

    function checkSend(key, rows) {
        const { user, conversationId, wordings, isRemoved } = sends.get(key);
        assert.ok(rows.length <= 1, `${wordings[0]} was doubled`);
        const [row] = rows;
        if (!row) return assert.ok(refusedKeys.has(key) || isRemoved, `${wordings[0]} was lost`);
        assert.deepEqual([row.senderId, row.conversationId], [user.id, conversationId]);
        if (row.deletedAt) return assert.ok(isRemoved, `${wordings[0]} was deleted by nobody`);
        const editRefused = refusedEditIds.has(key) || refusedEditIds.has(row.id);
        if (editRefused || isRemoved || refusedKeys.has(key))
            assert.ok(wordings.includes(row.body));
        else assert.equal(row.body, wordings.at(-1), 'an edit was lost');
    }

    function checkOrder(rowsByKey) {
        const lastSeqs = new Map();
        for (const [key, { user, conversationId, isUpload, isRemoved }] of sends) {
            const seq = rowsByKey.get(key)?.[0].seq;
            // Retry sends later by design, and an upload joins the queue when its bytes are up.
            if (!seq || refusedKeys.has(key) || isRemoved) continue;
            const lane = `${user.name} ${conversationId} ${Boolean(isUpload)}`;
            assert.ok(seq > (lastSeqs.get(lane) ?? 0), `${key} overtook an earlier send`);
            lastSeqs.set(lane, seq);
        }
    }

    function checkRevisions(rowsById) {
        for (const { user, message } of removals.splice(0)) {
            const isExcused =
                isUncertain(user, message.conversationId) || refusedKeys.has(message.id);
            assert.ok(isExcused || rowsById.get(message.id).deletedAt, 'a deletion was lost');
        }
        for (const { user, conversationId, messageId, emoji, on } of reactions.values()) {
            const row = rowsById.get(messageId);
            if (user.hasTwoDevices || row.deletedAt || isUncertain(user, conversationId)) continue;
            const userIds = row.reactions?.find((held) => held.emoji === emoji)?.userIds ?? [];
            assert.equal(userIds.includes(user.id), on, 'a reaction was lost');
        }
        reactions.clear();
    }

    return {
        newText: () => `text ${++texts}`,
        knownIds: (conversationId) => idsByConversation.get(conversationId) ?? [],
        isFrom: (user, key) => sends.get(key)?.user === user,
        sent(user, conversationId, { key, body, isUpload }) {
            sends.set(key, { user, conversationId, wordings: [body], isUpload });
            unchecked.add(key);
        },
        edited(key, body) {
            sends.get(key).wordings.push(body);
            unchecked.add(key);
        },
        removed(user, message) {
            const send = sends.get(message.clientKey ?? message.key);
            if (send) send.isRemoved = true;
            if (message.seq) removals.push({ user, message });
        },
        reacted: (user, reaction) =>
            reactions.set(`${user.id} ${reaction.messageId} ${reaction.emoji}`, {
                user,
                ...reaction,
            }),
        /** What someone queued for a conversation that they then lose is rightly dropped. */
        mayLoseAccess: (userId, conversationId) => uncertain.add(`${userId} ${conversationId}`),
        /** The user was shown "Not sent" for this item of the outbox. */
        refused({ id, type, payload }) {
            if (!refusedKeys.has(id)) tally('refused writes');
            refusedKeys.add(id);
            if (type === 'chat.delete') refusedKeys.add(payload.messageId);
            if (type === 'chat.edit') refusedEditIds.add(payload.messageId);
        },

        /** `rows` are all stored messages. */
        check(rows) {
            const rowsById = new Map(rows.map((row) => [row.id, row]));
            const rowsByKey = new Map();
            idsByConversation.clear();
            for (const row of rows) {
                const { id, clientKey, conversationId } = row;
                if (!idsByConversation.get(conversationId)?.push(id)) {
                    idsByConversation.set(conversationId, [id]);
                }
                if (!clientKey) continue;
                assert.ok(sends.has(clientKey), `nobody sent ${row.body}`);
                rowsByKey.set(clientKey, [...(rowsByKey.get(clientKey) ?? []), row]);
            }
            for (const key of unchecked) checkSend(key, rowsByKey.get(key) ?? []);
            checkOrder(rowsByKey);
            checkRevisions(rowsById);
            unchecked = new Set();
            uncertain.clear();
        },
    };
}

import { newKey } from '../../utils/keys.js';

/** The actions that need the server's answer. The store shows the result when they resolve. */
export function createGroupActions({ http, sync, userId }, store) {
    let attempt = null;

    async function start(body) {
        // Trying again after a lost reply must not make a second group.
        const details = JSON.stringify(body);
        if (attempt?.details !== details) attempt = { details, idempotencyKey: newKey() };
        const { idempotencyKey } = attempt;
        const { id } = await http.post('/conversations', { ...body, idempotencyKey });
        await sync.pull();
        attempt = null;
        return store.getState().conversations[id];
    }

    const member = (id, memberId) => `/conversations/${id}/members/${memberId}`;
    const removeMember = (id, memberId) => sync.after(http.delete(member(id, memberId)));

    return {
        openDirect: async (colleagueId) =>
            store.getState().list.find(({ peerId }) => peerId === colleagueId) ??
            start({ memberIds: [colleagueId], isGroup: false }),
        createGroup: (details) => start({ ...details, isGroup: true }),
        changeGroup: (id, changes) => sync.after(http.patch(`/conversations/${id}`, changes)),
        addMembers: (id, userIds) =>
            sync.after(http.post(`/conversations/${id}/members`, { userIds })),
        removeMember,
        leave: (id) => removeMember(id, userId),
        setAdmin: (id, memberId, isAdmin) =>
            sync.after(http.patch(member(id, memberId), { isAdmin })),
        remind: ({ id }) => sync.after(http.post(`/messages/${id}/reminder`)),
        messageInfo: (id) => http.get(`/messages/${id}/receipts`),
    };
}

export default async function samples({ manager, member, SECRET }) {
    const details = { memberIds: [member.id], isGroup: true, title: SECRET };
    const group = await manager.post('/conversations', details);
    const text = { kind: 'text', body: SECRET, asksConfirmation: true };
    const sent = await manager.post(`/conversations/${group.id}/messages`, text);

    const conversation = { params: { id: group.id } };
    const membership = { params: { id: group.id, userId: member.id } };
    const message = { params: { id: sent.id } };
    return {
        'POST /conversations': { body: { memberIds: [member.id] } },
        'GET /conversations/:id': conversation,
        'PATCH /conversations/:id': { ...conversation, body: { title: 'Ours now' } },
        'PUT /conversations/:id/settings': { ...conversation, body: { muted: true } },
        'POST /conversations/:id/read': { ...conversation, body: { seq: 1 } },
        'POST /conversations/:id/members': { ...conversation, body: { userIds: [member.id] } },
        'PATCH /conversations/:id/members/:userId': { ...membership, body: { isAdmin: true } },
        'DELETE /conversations/:id/members/:userId': membership,
        'GET /conversations/:id/messages': conversation,
        'GET /conversations/:id/media': { ...conversation, query: { kind: 'file' } },
        'POST /conversations/:id/messages': { ...conversation, body: { body: 'Hello' } },
        'GET /messages/:id': message,
        'PATCH /messages/:id': { ...message, body: { body: 'Hello' } },
        'DELETE /messages/:id': message,
        'PUT /messages/:id/reaction': { ...message, body: { emoji: '👍', on: true } },
        'PUT /messages/:id/pin': { ...message, body: { pinned: true } },
        'POST /messages/:id/confirmation': message,
        'POST /messages/:id/reminder': message,
        'GET /messages/:id/receipts': message,
    };
}

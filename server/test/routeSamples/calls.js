export default async function samples({ manager, member }) {
    const { id: conversationId } = await manager.post('/conversations', { memberIds: [member.id] });
    const live = await manager.connect();
    const { id } = await live.ask('call:start', { conversationId });
    live.socket.close();
    return { 'GET /calls/:id': { params: { id } } };
}

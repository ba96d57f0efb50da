const ANNOUNCE_EVERY_MS = 3000;
const SHOWN_FOR_MS = 5000;

/** Fills `state.typing`, and returns what announces one's own typing. */
export function followTyping({ realtime, lifecycle, userId }, store) {
    const timers = new Map();
    const announcedAt = new Map();

    function show(conversationId, typistId, isTyping) {
        const key = `${conversationId} ${typistId}`;
        const wasTyping = timers.has(key);
        clearTimeout(timers.get(key));
        timers.delete(key);
        const expire = () => show(conversationId, typistId, false);
        if (isTyping) timers.set(key, setTimeout(expire, SHOWN_FOR_MS));
        if (isTyping === wasTyping) return;

        const { [conversationId]: before = [], ...others } = store.getState().typing;
        const typists = isTyping ? [...before, typistId] : before.filter((id) => id !== typistId);
        store.setState({
            typing: typists.length ? { ...others, [conversationId]: typists } : others,
        });
    }

    realtime.on('conversation:typing', (event) => show(event.conversationId, event.userId, true));
    realtime.on('message:new', ({ conversationId, senderId }) => {
        if (senderId === userId) announcedAt.delete(conversationId);
        else show(conversationId, senderId, false);
    });
    lifecycle.on('stop', () => timers.forEach((timer) => clearTimeout(timer)));

    return function announceTyping(conversationId) {
        if (Math.abs(Date.now() - announcedAt.get(conversationId)) < ANNOUNCE_EVERY_MS) return;
        announcedAt.set(conversationId, Date.now());
        realtime.tell('conversation:typing', { conversationId });
    };
}

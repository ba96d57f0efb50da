import { MAX_WATCHED_PEOPLE } from '../../../../domain/chat.js';

const GATHER_MS = 200;
// A server that dies announces nobody's leaving.
const REFRESH_MS = 30_000;

/** Fills `state.online` for the people on show: direct chats, and the members of what is open. */
export function followOnline({ realtime, lifecycle }, store) {
    let watched = '';
    let soon = null;
    let refresh = null;

    function wantedIds() {
        const { list, conversations, timelines } = store.getState();
        const peerIds = list.map(({ peerId }) => peerId).filter(Boolean);
        const memberIds = Object.keys(timelines).flatMap((id) => conversations[id].memberIds);
        const ids = new Set([...memberIds.slice(0, MAX_WATCHED_PEOPLE / 2), ...peerIds]);
        return [...ids].slice(0, MAX_WATCHED_PEOPLE).sort();
    }

    async function watch() {
        const userIds = wantedIds();
        watched = userIds.join();
        if (!userIds.length) return;
        const reply = await realtime.ask('presence:watch', { userIds }).catch(() => null);
        if (!reply) return;
        const online = Object.fromEntries(reply.onlineIds.sort().map((id) => [id, true]));
        const isSame = JSON.stringify(online) === JSON.stringify(store.getState().online);
        if (!isSame) store.setState({ online });
    }

    store.subscribe((state, before) => {
        if (!refresh || (state.list === before.list && state.timelines === before.timelines))
            return;
        soon ??= setTimeout(() => {
            soon = null;
            if (wantedIds().join() !== watched) watch();
        }, GATHER_MS);
    });
    realtime.on('connect', watch);
    realtime.on('disconnect', () => store.setState({ online: {} }));
    realtime.on('presence:changed', ({ userId, online: isOnline }) => {
        const { [userId]: wasOnline = false, ...others } = store.getState().online;
        if (wasOnline === isOnline) return;
        store.setState({ online: isOnline ? { ...others, [userId]: true } : others });
    });
    lifecycle.on('start', () => (refresh = setInterval(watch, REFRESH_MS)));
    lifecycle.on('stop', () => {
        clearInterval(refresh);
        clearTimeout(soon);
        refresh = null;
    });
}

import { precompiled } from '../../infra/database/precompiled.js';
import { userRoom } from '../../infra/realtime.js';
import { selectMembers } from './access.js';
import { toMessage } from './messages.js';

const findMembers = precompiled((db, { conversationIds }) =>
    selectMembers(db, conversationIds).select([
        'conversationId',
        'userId',
        'isAdmin',
        'visibleAfterSeq',
        'active',
    ]),
);

/** The members of each conversation as the database has them now: `{byId, active, rooms}`. */
export async function readAudiences(db, conversationIds) {
    const rows = await findMembers(db, { conversationIds });
    const audiences = new Map(
        conversationIds.map((id) => [id, { byId: new Map(), active: [], rooms: [] }]),
    );
    for (const member of rows) {
        const audience = audiences.get(member.conversationId);
        audience.byId.set(member.userId, member);
        if (!member.active) continue;
        audience.active.push(member);
        audience.rooms.push(userRoom(member.userId));
    }
    return audiences;
}

export const readAudience = async (db, id) => (await readAudiences(db, [id])).get(id);

/** What `whyCannotPost` needs to know of a member. */
export const standingOf = ({ byId, active }, userId) => ({
    isAdmin: byId.get(userId).isAdmin,
    peerActive: active.length > 1,
});

/** The rooms of those who may see message `seq`, but not message `hiddenSeq`. */
export const roomsSeeing = ({ active }, seq, hiddenSeq = 0) =>
    active
        .filter(({ visibleAfterSeq }) => visibleAfterSeq < seq && visibleAfterSeq >= hiddenSeq)
        .map(({ userId }) => userRoom(userId));

export function emitMessage({ realtime }, audience, event, row, { quoted, confirmedIds }) {
    const message = toMessage(row, { quoted, confirmedIds });
    if (!quoted) {
        const rooms = row.changedSeq ? roomsSeeing(audience, row.seq) : audience.rooms;
        return realtime.emit(rooms, event, message);
    }
    realtime.emit(roomsSeeing(audience, quoted.seq), event, message);
    realtime.emit(roomsSeeing(audience, row.seq, quoted.seq), event, { ...message, quote: null });
}

/** For changes that have no event of their own: these people's devices sync. */
export const emitConversationChanged = ({ realtime }, conversationId, userIds) =>
    realtime.emit(userIds.map(userRoom), 'conversation:changed', { conversationId });

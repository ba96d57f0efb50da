import { z } from 'zod';
import { streamNumber } from '../../../../domain/chat.js';
import { isAmong } from '../../infra/database/dialect.js';
import { selectMemberships, selectMessagesBy } from './access.js';
import { presentMessages } from './messages.js';
import { othersReadSeq, readPins, readRosters, selectSummaries, toSummary } from './summaries.js';

// Further behind than this in one conversation, a device starts it again from its latest messages.
const MAX_CATCH_UP = 200;
const MAX_CHANGES_PER_PULL = 2000;
const PRELOADED_CONVERSATIONS = 20;
const PRELOADED_MESSAGES = 50;

/** `[head, version, othersReadSeq]` for each conversation that the device holds. */
export const chatPosition = z.record(
    z.string(),
    z.tuple([streamNumber, streamNumber, streamNumber]),
);

const positionOf = (row) => [row.head, row.version, row.othersReadSeq];

/** Messages sent or changed after each conversation's number in `after`, in order. */
async function readChanges(db, actor, after) {
    const sent = await selectMessagesBy(db, actor, 'seq', '>', after).execute();
    const changed = await selectMessagesBy(db, actor, 'changedSeq', '>', after).execute();
    const rows = new Map([...sent, ...changed].map((row) => [row.id, row]));
    return presentMessages(
        db,
        actor,
        [...rows.values()].sort((a, b) => a.seq - b.seq),
    );
}

/** How to bring each row up to date, as far as one reply has room: `{row, reset, after}`. */
function planUpdates(rows, held) {
    const plans = [];
    let room = MAX_CHANGES_PER_PULL;
    let preloads = PRELOADED_CONVERSATIONS;
    for (const row of rows) {
        const head = held[row.id]?.[0] ?? -1;
        const missed = row.head - head;
        // A head from before `joinedSeq` belongs to an earlier membership, or to none.
        if (head < row.joinedSeq || missed < 0 || missed > MAX_CATCH_UP) {
            const count = preloads-- > 0 ? PRELOADED_MESSAGES : 1;
            const after = Math.max(row.visibleAfterSeq, row.lastSeq - count);
            plans.push({ row, reset: true, after });
        } else if (missed <= room) {
            room -= missed;
            plans.push({ row, reset: false, after: head });
        }
    }
    return plans;
}

function updateOf({ row, reset, after }, changes, roster, pinnedMessages) {
    // What was sent since the summary was read comes with the next pull.
    const messages = changes.filter(({ seq }) => seq <= row.head && (!reset || seq > after));
    // There are none for a member who was removed just now.
    const hasOlder = messages.length > 0 && after > row.visibleAfterSeq;
    const conversation = { ...toSummary(row), ...roster };
    return { conversation, messages, reset, ...(reset && { hasOlder, pinnedMessages }) };
}

export async function pullConversations({ db }, actor, from) {
    const held = from ?? {};
    const standing = await selectMemberships(db, actor)
        .select((eb) => ['id', 'head', 'version', othersReadSeq(eb)])
        .execute();
    const currentIds = new Set(standing.map(({ id }) => id));
    const removedIds = Object.keys(held).filter((id) => !currentIds.has(id));
    const changedIds = standing
        .filter((row) => positionOf(row).join() !== held[row.id]?.join())
        .map(({ id }) => id);
    if (from && !changedIds.length && !removedIds.length) return null;

    const rows = await selectSummaries(db, actor)
        .where(isAmong(db, 'conversationId', changedIds))
        .orderBy('lastMessageAt', 'desc')
        .execute();
    const plans = planUpdates(rows, held);
    const idsOf = (which) => plans.filter(which).map(({ row }) => row.id);

    const after = Object.fromEntries(plans.map((plan) => [plan.row.id, plan.after]));
    const changes = new Map(plans.map(({ row }) => [row.id, []]));
    for (const message of await readChanges(db, actor, after)) {
        changes.get(message.conversationId).push(message);
    }
    const rosterIds = idsOf((plan) => plan.reset || plan.row.rosterSeq > plan.after);
    const rosters = await readRosters(db, rosterIds);
    const pins = await readPins(
        db,
        actor,
        idsOf(({ reset }) => reset),
    );

    return {
        at: Object.fromEntries(plans.map(({ row }) => [row.id, positionOf(row)])),
        snapshot: !from,
        more: plans.length < rows.length,
        removedIds,
        conversations: plans.map((plan) => {
            const { id } = plan.row;
            return updateOf(plan, changes.get(id), rosters.get(id), pins.get(id));
        }),
    };
}

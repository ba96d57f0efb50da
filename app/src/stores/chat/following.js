import {
    applyLiveChange,
    applyLiveRead,
    applyUpdate,
    confirmed,
    reacted,
    wholeMessage,
} from './thread.js';

const CHANGE_EVENTS = {
    'message:new': wholeMessage,
    'message:changed': wholeMessage,
    'message:reacted': reacted,
    'message:confirmed': confirmed,
};

/** Keeps the replica in step: by live events while they come in order, and otherwise by a sync. */
export function followServer({ realtime, sync, userId }, replica) {
    const { threads } = replica;
    const recordings = new Set();
    // Events since the last sync was sent. Its reply may be older than those already applied.
    let applied = [];
    let waiting = [];

    function record(conversationId, change) {
        for (const recording of recordings) {
            if (recording.conversationId === conversationId) recording.changes.push(change);
        }
    }

    function breakRecordings(conversationId) {
        for (const recording of recordings) {
            if (recording.conversationId === conversationId) recording.isBroken = true;
        }
    }

    /** Applies each waiting event that fits, on top of the threads in `changed`. */
    function settle(changed = new Map()) {
        function take(event) {
            const { conversationId: id, change, read } = event;
            const thread = changed.has(id) ? changed.get(id) : threads.get(id);
            if (!thread) return false;
            const next = change
                ? applyLiveChange(thread, change, userId)
                : applyLiveRead(thread, read, userId);
            if (!next) return false;
            if (next !== thread) changed.set(id, next);
            if (change) record(id, change);
            applied.push(event);
            return true;
        }
        for (let count = Infinity; waiting.length < count;) {
            count = waiting.length;
            waiting = waiting.filter((event) => !take(event));
        }
        return [...changed];
    }

    function hear(event) {
        waiting.push(event);
        const changed = settle();
        if (changed.length) replica.save(changed);
        if (waiting.length) sync.nudge();
    }

    for (const [name, toChange] of Object.entries(CHANGE_EVENTS)) {
        realtime.on(name, (event) =>
            hear({ conversationId: event.conversationId, change: toChange(event) }),
        );
    }
    realtime.on('message:read', (read) => hear({ conversationId: read.conversationId, read }));
    realtime.on('conversation:changed', sync.nudge);

    sync.addSource('chat', {
        cursor() {
            // The server had stored all of these before it sent them, so its reply will cover them.
            applied = [];
            waiting = [];
            const positions = [...threads].map(([id, { conversation }]) => [
                id,
                [conversation.head, conversation.version, conversation.othersReadSeq],
            ]);
            return replica.epoch() && { epoch: replica.epoch(), at: Object.fromEntries(positions) };
        },
        apply({ snapshot, removedIds, conversations }, { epoch }) {
            if (snapshot) replica.beginEpoch(epoch);
            const goneIds = snapshot ? [...threads.keys()] : removedIds;
            const changed = new Map(goneIds.map((id) => [id, null]));
            goneIds.forEach(breakRecordings);
            for (const update of conversations) {
                const { id } = update.conversation;
                changed.set(id, applyUpdate(threads.get(id), update));
                if (update.reset) breakRecordings(id);
                for (const message of update.messages) record(id, wholeMessage(message));
            }
            waiting = [...applied, ...waiting];
            applied = [];
            replica.save(settle(changed));
            if (waiting.length) sync.nudge();
        },
    });

    return {
        /**
         * Runs a request for messages, and calls `receive(reply, changes)` with the changes that arrived
         * meanwhile, which the reply may lack. Gives false instead if the thread was started again.
         */
        async recording(conversationId, request, receive) {
            const recording = { conversationId, changes: [], isBroken: false };
            recordings.add(recording);
            try {
                const reply = await request();
                if (!recording.isBroken) receive(reply, recording.changes);
                return !recording.isBroken;
            } finally {
                recordings.delete(recording);
            }
        },
        /** Resolves once `isShown(conversation)`, by a sync unless a live event was quicker. */
        async until(conversationId, isShown) {
            const thread = threads.get(conversationId);
            if (!thread || !isShown(thread.conversation)) await sync.pull();
        },
    };
}

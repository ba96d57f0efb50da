// A write's corrected time includes its time on the network, which differs from write to write.
const NETWORK_DELAY_MS = 20_000;

function isLater(edit, last) {
    if (!last || edit.at >= last.at) return true;
    // One device sends in the order made, so its own edits cannot overtake each other.
    const behind = Date.parse(last.at) - Date.parse(edit.at);
    return edit.sessionId === last.sessionId && behind < NETWORK_DELAY_MS;
}

/**
 * Leaves out each change whose field has a later edit already. `lastEdits` maps a field, or a
 * checklist item's field, to its `{at, sessionId}`; it is given back with the winners added.
 */
export function keepLatest({ checklist = [], ...fields }, edit, earlierEdits) {
    const lastEdits = { ...earlierEdits };

    const winners = (values, keyOf) =>
        Object.fromEntries(
            Object.entries(values).filter(([name]) => {
                const key = keyOf(name);
                const wins = isLater(edit, lastEdits[key]);
                if (wins) lastEdits[key] = edit;
                return wins;
            }),
        );
    // Removing an item competes with writing its text, which would bring it back.
    const itemWinners = ({ id, ...values }) => ({
        id,
        ...winners(values, (name) => `${id}.${name === 'removed' ? 'text' : name}`),
    });

    const changes = { ...winners(fields, (name) => name), checklist: checklist.map(itemWinners) };
    return { changes, lastEdits };
}

const MENTION_BEING_TYPED = /(?:^|[\s(*_])@([^\s@]*(?: [^\s@]+)?)$/;

/** Where the caret is after a change, taken from the text, as inputs report it late on a phone. */
function caretAfter(before, after) {
    let same = 0;
    const most = Math.min(before.length, after.length);
    while (same < most && before[before.length - 1 - same] === after[after.length - 1 - same])
        same += 1;
    // Typing a letter again at the end leaves the same ending, yet the caret is after it.
    return after.startsWith(before) ? after.length : after.length - same;
}

/** The `{start, end, query}` of an "@name" at the place where `before` just became `after`. */
export function mentionBeingTyped(before, after) {
    const end = caretAfter(before, after);
    const query = after.slice(0, end).match(MENTION_BEING_TYPED)?.[1];
    return query === undefined ? null : { start: end - query.length - 1, end, query };
}

/** The text with that mention completed, and where the caret belongs. */
export function completeMention(text, { start, end }, mention) {
    const head = `${text.slice(0, start)}${mention} `;
    return { text: head + text.slice(end).replace(/^ /, ''), caret: head.length };
}

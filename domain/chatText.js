/** Stands in for a person's id where a message says @all. */
export const EVERYONE = 'all';

// A letter or digit that continues a name or an address. Scripts written without spaces do not.
const WORD = '(?![\\u0e00-\\u0e7f\\u3040-\\u9fff\\uac00-\\ud7af])[\\p{L}\\p{N}\\p{M}]';
const WORD_ENDS = new RegExp(`(${WORD}|[@/])$`, 'u');
const NAME_GOES_ON = new RegExp(`^[._+@-]?${WORD}`, 'u');
const NAMES_SHOWN = 3;

/** Each "@Full Name", "@username" and "@all" in a text, as `{start, end, userId}`. */
export function findMentions(body, people) {
    if (!body.includes('@')) return [];
    const known = people.filter(Boolean);
    // Later entries win, so a username, which is unique, is never taken for someone's full name.
    const idsByName = new Map([
        ...known.map(({ id, fullName }) => [fullName.toLowerCase(), id]),
        ...known.map(({ id, username }) => [username, id]),
        [EVERYONE, EVERYONE],
    ]);
    const lengths = [...new Set([...idsByName.keys()].map((name) => name.length))];
    lengths.sort((a, b) => b - a);

    const mentions = [];
    for (let start = body.indexOf('@'); start >= 0; start = body.indexOf('@', start + 1)) {
        const before = body.slice(Math.max(0, start - 2), start);
        if (start < mentions.at(-1)?.end || WORD_ENDS.test(before)) continue;
        for (const length of lengths) {
            const end = start + 1 + length;
            const userId = idsByName.get(body.slice(start + 1, end).toLowerCase());
            if (!userId || end > body.length || NAME_GOES_ON.test(body.slice(end, end + 3)))
                continue;
            mentions.push({ start, end, userId });
            break;
        }
    }
    return mentions;
}

/** What to type to mention this person and nobody else among `members`. */
export function mentionText(person, members) {
    const byName = `@${person.fullName}`;
    const others = members.filter(({ id }) => id !== person.id);
    const isClear = [
        [person, ...others],
        [...others, person],
    ].every((people) => findMentions(byName, people)[0]?.userId === person.id);
    return isClear ? byName : `@${person.username}`;
}

function listNames(names) {
    if (names.length <= 1) return names.join('');
    const shown = names.slice(0, names.length > NAMES_SHOWN + 1 ? NAMES_SHOWN : -1);
    const left = names.length - shown.length;
    return `${shown.join(', ')} and ${left > 1 ? `${left} others` : names.at(-1)}`;
}

const EVENT_WORDING = {
    created: (actor) => `${actor} created the group`,
    added: (actor, people) => `${actor} added ${people}`,
    removed: (actor, people) => `${actor} removed ${people}`,
    left: (actor) => `${actor} left`,
    promoted: (actor, people) => `${actor} made ${people} an admin`,
    demoted: (actor, people) => `${actor} removed ${people} as an admin`,
    tookOver: (actor) => `${actor} became the admin`,
    title: (actor, _, title) => `${actor} renamed the group to “${title}”`,
    pictureId: (actor, _, has) => `${actor} ${has ? 'changed' : 'removed'} the group picture`,
    adminsOnly: (actor, _, on) => `${actor} allowed ${on ? 'only admins' : 'everyone'} to post`,
    historyVisible: (actor, _, on) =>
        `${actor} ${on ? 'opened earlier messages to' : 'hid earlier messages from'} new members`,
};

/** The sentence of a system line. `nameOf(userId)` names a person. */
export const describeEvent = ({ senderId, event: { type, userIds = [], value } }, nameOf) =>
    EVENT_WORDING[type](nameOf(senderId), listNames(userIds.map((id) => nameOf(id))), value);

export const titleOf = ({ title, peerId }, peopleById) =>
    title ?? peopleById[peerId]?.fullName ?? 'Colleague';

/** The name of a group that was given none. */
export const defaultTitle = (fullNames) =>
    listNames(fullNames.map((fullName) => [...fullName].slice(0, 25).join('')));

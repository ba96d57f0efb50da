export const counted = (count, noun, plural = `${noun}s`) =>
    `${count.toLocaleString('en-US')} ${count === 1 ? noun : plural}`;

export const capitalized = (word) => word.charAt(0).toUpperCase() + word.slice(1);

/** Joins the parts of a row's grey line, leaving out those that are empty. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export function byteSize(bytes) {
    const units = ['B', 'KB', 'MB', 'GB', 'TB'];
    const power = Math.min(Math.floor(Math.log2(Math.max(bytes, 1)) / 10), units.length - 1);
    const amount = bytes / 1024 ** power;
    return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${units[power]}`;
}

export function initialsOf(name) {
    const words = name.trim().split(/\s+/);
    const ends = words.length > 1 ? [words[0], words[words.length - 1]] : words;
    return ends
        .map((word) => [...word][0] ?? '')
        .join('')
        .toUpperCase();
}

/** A leaver's name stays in history, marked. */
export function nameOf(person) {
    if (!person) return 'Someone';
    return person.active ? person.fullName : `${person.fullName} (inactive)`;
}

export function cutShort(text, length) {
    const letters = [...text];
    return letters.length > length ? `${letters.slice(0, length).join('')}…` : text;
}

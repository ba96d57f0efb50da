const RANKS = { viewer: 1, editor: 2, owner: 3 };

/**
 * The rules of access, written as plainly as possible and sharing no code with the server. An item
 * is `{kind, parent, trashed, grants}`, and one with no parent also has an `owner` or a `group`.
 */
export function createModel() {
    const items = [];
    const lineOf = (item) => (item ? [...lineOf(item.parent), item] : []);
    const isHidden = (item) => lineOf(item).some(({ trashed }) => trashed);

    function rankOf(person, item) {
        const line = lineOf(item);
        const [{ owner, group }] = line;
        const reaches = ({ to }) =>
            to === 'everyone' || to === person || to.members?.includes(person);
        const roles = line.flatMap(({ grants }) => grants.filter(reaches).map(({ role }) => role));
        if (owner === person) roles.push('owner');
        if (group?.members.includes(person))
            roles.push(group.admin === person ? 'owner' : 'editor');
        return Math.max(0, ...roles.map((role) => RANKS[role]));
    }
    const has = (person, item, role) => rankOf(person, item) >= RANKS[role];
    const may = (person, item, role) => !isHidden(item) && has(person, item, role);

    return {
        items,
        lineOf,
        may,
        add(item) {
            items.push({ trashed: false, grants: [], ...item });
            return items.at(-1);
        },
        roleOf: (person, item) => Object.keys(RANKS)[rankOf(person, item) - 1],
        visibleTo: (person) => items.filter((item) => may(person, item, 'viewer')),
        trashOf: (person) => items.filter((item) => item.trashed && has(person, item, 'editor')),
        mayTrash: (person, item) => !item.group && has(person, item, 'editor'),
        mayRestore: (person, item) =>
            [item, ...lineOf(item).filter(({ trashed }) => trashed)].every((each) =>
                has(person, each, 'editor'),
            ),
        /** With no target, it goes to the top of the person's own files. */
        mayMove(person, item, target) {
            if (item.group || !may(person, item, 'editor')) return false;
            if (!target) return has(person, item, 'owner');
            if (!may(person, target, 'editor') || lineOf(target).includes(item)) return false;
            const common = lineOf(item.parent).filter((above) => lineOf(target).includes(above));
            return has(person, item, 'owner') || common.some((top) => has(person, top, 'editor'));
        },
    };
}

import { PARENT_FIELD } from '../../../../domain/documents.js';
import { OFFLINE } from '../../../../domain/errors.js';
import { destinationOf, locationOf, routeOf } from './locations.js';

const placement = (item, location) => ({
    [PARENT_FIELD[item.kind]]: destinationOf(location),
});

/** Changes to documents. Each needs a connection, and resolves once the open listings show it. */
export function createEdits({ http }, { saved }, showChanges) {
    async function shown(write) {
        const reply = await write;
        await showChanges();
        return reply;
    }

    function hold(record) {
        saved.changeItems((item) => (item.id === record.id ? record : item));
        return record;
    }

    /**
     * Applies `change` to each item, and gives `{done: [{item, result}], failed: [{item, error}]}`,
     * since one refusal is no reason to give up on the rest.
     */
    async function each(items, change) {
        const outcome = { done: [], failed: [] };
        for (const item of items) {
            // With the server out of reach, each further item would wait for its own timeout.
            const error = outcome.failed[outcome.failed.length - 1]?.error;
            await (error?.code === OFFLINE ? Promise.reject(error) : change(item)).then(
                (result) => outcome.done.push({ item, result }),
                (refusal) => outcome.failed.push({ item, error: refusal }),
            );
        }
        if (outcome.done.length) await showChanges();
        return outcome;
    }

    async function moveTo(item, location) {
        const moved = await http.patch(routeOf(item), placement(item, location));
        removeFrom(item, (listed) => listed === locationOf(item) && listed !== location);
        return moved;
    }

    const removeFrom = ({ id }, isAffected) =>
        saved.changeItems((item, listed) => (item.id === id && isAffected(listed) ? null : item));

    return {
        addFolder: (location, name) =>
            shown(http.post('/folders', { name, parentId: destinationOf(location) })),
        rename: (item, name) => shown(http.patch(routeOf(item), { name }).then(hold)),
        grant: (item, grant) => shown(http.post(`${routeOf(item)}/grants`, grant)),
        revoke: (item, grantId) => shown(http.delete(`${routeOf(item)}/grants/${grantId}`)),
        restoreVersion: (file, version) =>
            shown(http.post(`${routeOf(file)}/versions/${version}/restore`)),

        grantToEach: (item, grants) =>
            each(grants, (grant) => http.post(`${routeOf(item)}/grants`, grant)),
        star: (items, starred) =>
            each(items, (item) => http.put(`${routeOf(item)}/star`, { starred }).then(hold)),
        move: (items, location) => each(items, (item) => moveTo(item, location)),
        /** Undoes a move, given its `done`. */
        moveBack: (moves) => each(moves, ({ item, result }) => moveTo(result, locationOf(item))),
        copy: (items, location) =>
            each(items, (item) => http.post(`${routeOf(item)}/copy`, placement(item, location))),
        trash: (items) =>
            each(items, async (item) => {
                await http.delete(routeOf(item));
                removeFrom(item, () => true);
            }),
        restore: (items) => each(items, (item) => http.post(`${routeOf(item)}/restore`)),
        deleteForGood: (item) => shown(http.delete(`${routeOf(item)}/permanent`)),
        emptyTrash: () => shown(http.delete('/documents/trash')),

        /** The server's account of what moving each item would do to access. */
        async previewMove(items, location) {
            const to = destinationOf(location) ?? undefined;
            const previews = [];
            for (const item of items)
                previews.push(await http.get(`${routeOf(item)}/move-preview`, { to }));
            return previews;
        },
        handOver: (userId, toUserId) => shown(http.post(`/users/${userId}/handover`, { toUserId })),
    };
}

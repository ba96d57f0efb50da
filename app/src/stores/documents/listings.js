import { MAX_PAGE_SIZE } from '../../../../domain/limits.js';
import { isPlace, locationOf } from './locations.js';
import { createSavedListings } from './savedListings.js';

const PAGE_SIZE = 100;
export const MAX_KEPT_ITEMS = 2000;
// A list scrolled further than this takes many requests to read again, so it rests in between.
const LONG_LIST = MAX_KEPT_ITEMS + PAGE_SIZE;
const LONG_LIST_REST_MS = 10_000;

const withoutRepeats = (items) => [...new Map(items.map((item) => [item.id, item])).values()];

const isSameFolder = (a, b) =>
    Boolean(a && b) && ['revision', 'role', 'isShared', 'place'].every((key) => a[key] === b[key]);

export const isSameOrder = (a, b) => a.sort === b.sort && a.direction === b.direction;

/** What each location holds: shown from the device at once, and then as the server has it. */
export function createListings(workspace, preferences) {
    const { http, lifecycle, platform } = workspace;
    const watchers = new Map();
    const turns = new Map();
    const dueRefreshes = new Map();
    const resting = new Map();
    const saved = createSavedListings(workspace, (location) => watchers.has(location));

    // One request at a time for a location, so that a late reply never replaces a newer one.
    function inTurn(location, work) {
        const done = (turns.get(location) ?? Promise.resolve()).then(work).then(
            () => saved.get(location) && saved.setFailure(location, undefined),
            (failure) => {
                if (failure.status === 404) saved.drop(location);
                saved.setFailure(location, failure);
                throw failure;
            },
        );
        const turn = done
            .catch(() => {})
            .then(() => turns.get(location) === turn && turns.delete(location));
        turns.set(location, turn);
        return done;
    }

    async function readItems(location, order, count, from) {
        const source = isPlace(location) ? { place: location } : { folderId: location };
        const items = [];
        let cursor = from;
        do {
            const limit = Math.min(count - items.length, MAX_PAGE_SIZE);
            const page = await http.get('/documents', { ...source, ...order, limit, cursor });
            items.push(...page.items);
            cursor = page.nextCursor;
        } while (cursor && items.length < count);
        return { items: withoutRepeats(items), nextCursor: cursor };
    }

    function rest(location) {
        const end = () => resting.delete(location) && watchers.has(location) && refresh(location);
        resting.set(location, setTimeout(end, LONG_LIST_REST_MS));
    }
    lifecycle.on('stop', () => resting.forEach((timer) => clearTimeout(timer)));

    async function load(location, pin) {
        const { order } = preferences.getState();
        const folder = isPlace(location) ? null : await http.get(`/folders/${location}`);
        const held = saved.get(location);
        const pinned = pin || Boolean(held?.pinned);
        const heldCount =
            held && !held.isCut && isSameOrder(held.order, order) ? held.items.length : 0;
        // Reading a long list again is dear, and needless while its folder is unchanged.
        const isCurrent =
            heldCount > PAGE_SIZE && pinned === held.pinned && isSameFolder(folder, held.folder);
        if (!isCurrent && heldCount > LONG_LIST) {
            if (resting.has(location)) return;
            rest(location);
        }
        // One that was read to its end is again, so that an addition pushes no row out.
        const growth = held?.nextCursor ? 0 : PAGE_SIZE;
        const count = Math.max(heldCount + growth, pinned ? MAX_KEPT_ITEMS : PAGE_SIZE);
        const { items, nextCursor } = isCurrent ? held : await readItems(location, order, count);
        const loadedAt = platform.device.now();
        saved.put(location, { items, nextCursor, folder, order, pinned, loadedAt });
    }

    /** Resolves once a load that began after this call has ended. A failure shows in the state. */
    function refresh(location) {
        if (!dueRefreshes.has(location)) {
            const done = inTurn(location, () => {
                dueRefreshes.delete(location);
                return load(location);
            });
            dueRefreshes.set(
                location,
                done.catch(() => {}),
            );
        }
        return dueRefreshes.get(location);
    }

    const refreshOpen = () => Promise.all([...watchers.keys()].map(refresh));
    preferences.subscribe((now, before) => now.order !== before.order && refreshOpen());

    return {
        ...saved.store,
        saved,
        refresh,
        refreshOpen,
        settled: () => Promise.all(turns.values()),

        /** Keeps a location up to date until the returned function is called. */
        watch(location) {
            watchers.set(location, (watchers.get(location) ?? 0) + 1);
            refresh(location);
            return () => {
                const others = watchers.get(location) - 1;
                if (others) return void watchers.set(location, others);
                watchers.delete(location);
                saved.trim();
            };
        },

        async loadMore(location) {
            const { nextCursor } = saved.get(location) ?? {};
            if (!nextCursor) return;
            await inTurn(location, async () => {
                const held = saved.get(location);
                if (held?.nextCursor !== nextCursor) return;
                const page = await readItems(location, held.order, MAX_PAGE_SIZE, nextCursor);
                const latest = saved.get(location);
                if (!latest) return;
                const items = withoutRepeats([...latest.items, ...page.items]);
                saved.put(location, { ...latest, items, nextCursor: page.nextCursor });
            }).catch(() => {});
        },

        /** All that is directly in a folder, held on the device until `unpinAllBut` leaves it out. */
        async pin(folder) {
            const held = saved.get(folder.id);
            if (!held?.pinned || !isSameFolder(folder, held.folder))
                await inTurn(folder.id, () => load(folder.id, true));
            return saved.get(folder.id);
        },
        unpinAllBut(locations) {
            for (const [location, listing] of saved.all()) {
                if (listing.pinned && !locations.has(location))
                    saved.put(location, { ...listing, pinned: false });
            }
        },

        /** A folder with its path, as the listing above it tells, for until its own is here. */
        foresee(id) {
            for (const [location, { folder, items }] of saved.all()) {
                const item = items.find((each) => each.id === id && locationOf(each) === location);
                if (item) return { ...item, path: folder ? [...folder.path, folder] : [] };
            }
        },

        /** Every record on the device, once each. */
        records: () =>
            withoutRepeats(
                saved
                    .all()
                    .sort(([, a], [, b]) => a.loadedAt - b.loadedAt)
                    .flatMap(([, { folder, items }]) => (folder ? [folder, ...items] : items)),
            ),
    };
}

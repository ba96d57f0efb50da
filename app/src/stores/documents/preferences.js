import { createStore } from 'zustand/vanilla';

const KEY = 'documents/preferences';

/** How this person left the Documents tab. State: `{place, grid, order: {sort, direction}}`. */
export function createPreferences({ cache, lifecycle }) {
    const store = createStore(() => ({
        place: 'mine',
        grid: false,
        order: { sort: 'name', direction: 'asc' },
    }));
    lifecycle.on('load', async () => store.setState((await cache.read(KEY)) ?? {}));

    return {
        ...store,
        change(changes) {
            store.setState(changes);
            cache.write(KEY, store.getState());
        },
    };
}

import { useState } from 'react';

/** Choosing several of `items`. `chosen` is null until it begins, and it ends when `scope` changes. */
export function useItemSelection(items, scope) {
    const [state, setState] = useState(null);
    if (state && state.scope !== scope) setState(null);
    const ids = state?.ids;
    const choose = (chosenIds) => setState({ scope, ids: new Set(chosenIds) });

    return {
        chosen: ids ? items.filter(({ id }) => ids.has(id)) : null,
        isChosen: (item) => ids?.has(item.id),
        begin: () => choose([]),
        end: () => setState(null),
        chooseAll: () => choose(items.map(({ id }) => id)),
        toggle: ({ id }) =>
            choose(ids?.has(id) ? [...ids].filter((other) => other !== id) : [...(ids ?? []), id]),
    };
}

import { useState } from 'react';
import { useSelection } from './useSelection.js';

/** Choosing several of `items`. `chosen` is null until it begins, and it ends when `scope` changes. */
export function useItemSelection(items, scope) {
    const { ids, setIds, toggle } = useSelection();
    const [begunIn, setBegunIn] = useState(null);
    if (begunIn && begunIn !== scope) setBegunIn(null);
    const ticked = begunIn ? new Set(ids) : undefined;

    function beginWith(first) {
        setBegunIn(scope);
        setIds(first.map(({ id }) => id));
    }

    return {
        chosen: ticked ? items.filter(({ id }) => ticked.has(id)) : null,
        isChosen: (item) => ticked?.has(item.id),
        begin: () => beginWith([]),
        end: () => setBegunIn(null),
        chooseAll: () => beginWith(items),
        toggle: (item) => (ticked ? toggle(item) : beginWith([item])),
    };
}

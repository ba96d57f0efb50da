import { useState } from 'react';

/** The ids ticked in a list. */
export function useSelection() {
    const [ids, setIds] = useState([]);
    const toggle = ({ id }) =>
        setIds((old) => (old.includes(id) ? old.filter((other) => other !== id) : [...old, id]));
    return { ids, setIds, toggle };
}

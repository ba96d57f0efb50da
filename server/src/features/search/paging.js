import { foreignCursor } from '../../infra/database/paging.js';

/** Pages through several searches as one list. Each is `({before, count}) => [{key, item}]`. */
export async function pageOf(searches, { limit, cursor = '0' }) {
    if (!/^\d(\.\d{1,15})?$/.test(cursor)) throw foreignCursor();
    const [first, key] = cursor.split('.').map(Number);
    const hits = [];
    for (let stage = first; stage < searches.length && hits.length <= limit; stage += 1) {
        const before = stage === first ? key : undefined;
        const found = await searches[stage]({ before, count: limit + 1 - hits.length });
        hits.push(...found.map((hit) => ({ item: hit.item, cursor: `${stage}.${hit.key}` })));
    }
    return {
        items: hits.slice(0, limit).map(({ item }) => item),
        nextCursor: hits.length > limit ? hits[limit - 1].cursor : null,
    };
}

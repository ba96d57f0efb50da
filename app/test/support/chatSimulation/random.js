/** Repeatable choices from a seed (mulberry32). */
export function createRandom(seed) {
    let state = seed;
    function fraction() {
        state = (state + 0x6d2b79f5) | 0;
        let mixed = Math.imul(state ^ (state >>> 15), state | 1);
        mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
        return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
    }
    const below = (limit) => Math.floor(fraction() * limit);
    return {
        below,
        chance: (probability) => fraction() < probability,
        pick: (items) => items[below(items.length)],
    };
}

/** A doubling wait, spread at random so that a whole office does not return at the same moment. */
export const backoffMs = (failures, { maxMs = 5000 } = {}) =>
    Math.min(250 * 2 ** failures, maxMs) * (0.5 + Math.random() / 2);

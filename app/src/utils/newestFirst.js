/** Compares records by their ids, which the server makes in order of time. */
export const newestFirst = (a, b) => (a.id < b.id ? 1 : -1);

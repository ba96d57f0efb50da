import { v7 } from 'uuid';

/** Ids sort by the time they were made, which keeps inserts at the end of each index. */
export const newId = () => v7();

/** The present instant as it is stored and sent, optionally moved by some milliseconds. */
export const now = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString();

export const workAdapters = {};

export const fileAdapters = {};

export const callAdapters = {};

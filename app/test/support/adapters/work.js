export const testWorkAdapters = () => ({});

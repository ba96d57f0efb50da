export const testFileAdapters = () => ({});

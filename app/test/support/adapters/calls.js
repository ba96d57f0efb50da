export const testCallAdapters = () => ({});

import uuidModule from 'react-native-uuid';

// Node gives a CommonJS package's exports whole, where bundlers give its default.
const uuid = uuidModule.default ?? uuidModule;

/** Unique, but not secret. It starts with the time, so the server stores a batch of keys together. */
export const newKey = () => `${Date.now().toString(36)}-${uuid.v4()}`;

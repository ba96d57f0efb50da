import uuidModule from 'react-native-uuid';

// Node gives a CommonJS package's exports whole, where bundlers give its default.
const uuid = uuidModule.default ?? uuidModule;

/** Unique, but not secret. */
export const newKey = () => uuid.v4();

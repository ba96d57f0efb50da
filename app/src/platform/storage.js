import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Named key-value stores: SQLite on a phone, and the library's own IndexedDB in a browser. */
export const storage = { open: (name) => createAsyncStorage(name) };

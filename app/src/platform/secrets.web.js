import { storage } from './storage.js';

// A browser has no keychain. The server's content policy keeps other scripts off this origin.
const disk = storage.open('secrets');

export const secrets = {
    get: (name) => disk.getItem(name),
    set: (name, value) => disk.setItem(name, value),
    remove: (name) => disk.removeItem(name),
};

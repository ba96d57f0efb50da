import { callAdapters } from './calls/index.js';
import { device } from './device.js';
import { fileAdapters } from './files/index.js';
import { presence } from './presence.js';
import { secrets } from './secrets.js';
import { storage } from './storage.js';
import { workAdapters } from './work/index.js';

/** The adapters that stores and services are handed. In the browser, `x.web.js` stands for `x.js`. */
export const platform = {
    device,
    presence,
    secrets,
    storage,
    ...fileAdapters,
    ...callAdapters,
    ...workAdapters,
};

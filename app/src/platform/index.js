import { callAudio } from './calls/callAudio.js';
import { ringer } from './calls/ringer.js';
import { device } from './device.js';
import { exporter } from './files/exporter.js';
import { localFiles } from './files/localFiles.js';
import { pickers } from './files/pickers.js';
import { wire } from './files/wire.js';
import { locator } from './locator.js';
import { notifier } from './notifications/notifier.js';
import { permissions } from './permissions.js';
import { presence } from './presence.js';
import { secrets } from './secrets.js';
import { storage } from './storage.js';

/** The adapters that stores and services are handed. In the browser, `x.web.js` stands for `x.js`. */
export const platform = {
    callAudio,
    device,
    exporter,
    localFiles,
    locator,
    notifier,
    permissions,
    pickers,
    presence,
    ringer,
    secrets,
    storage,
    wire,
};

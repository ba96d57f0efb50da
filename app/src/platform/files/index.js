import { exporter } from './exporter.js';
import { localFiles } from './localFiles.js';
import { permissions } from './permissions.js';
import { pickers } from './pickers.js';
import { wire } from './wire.js';

export const fileAdapters = { exporter, localFiles, permissions, pickers, wire };

import { locator } from './locator.js';

export const workAdapters = { locator };

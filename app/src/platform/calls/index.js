import { callAudio } from './callAudio.js';
import { notifier } from './notifier.js';
import { ringer } from './ringer.js';

export const callAdapters = { callAudio, notifier, ringer };

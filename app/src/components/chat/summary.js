import { MISSED_CALL } from '../../../../domain/calls.js';
import { describeEvent } from '../../../../domain/chatText.js';
import { plainText } from '../../../../domain/markup.js';
import { colors, tones } from '../../theme/index.js';
import { nameOf } from '../../utils/wording.js';

const STARTS_RIGHT_TO_LEFT = /^[\u0590-\u08ff]/;

export const DELETED = 'Message deleted';

/** Keeps a line of ours left to right when it starts with a name in Arabic or Hebrew script. */
export const leftToRight = (line) => (STARTS_RIGHT_TO_LEFT.test(line) ? `\u200e${line}` : line);

export const eventText = (message, peopleById) =>
    leftToRight(describeEvent(message, (id) => nameOf(peopleById[id])));

/** A message or a quote on one line, as `{text, icon?, tint?}`. */
export function summaryOf({ kind, body, attachment, deleted, deletedAt }) {
    if (deleted || deletedAt) return { icon: 'cancel', text: DELETED };
    const text = plainText(body);
    if (kind === 'image') return { icon: 'image-outline', text: text || 'Photo' };
    if (kind === 'file') return { icon: 'file-outline', text: text || attachment?.name || 'File' };
    if (body === MISSED_CALL && kind === 'call')
        return { icon: 'phone-missed', tint: tones.error.tint, text };
    return kind === 'call' ? { icon: 'phone-outline', text } : { text };
}

const MARKS = {
    queued: { icon: 'clock-outline', label: 'sending' },
    failed: { icon: 'alert-circle-outline', label: 'not sent' },
    sent: { icon: 'check', label: 'sent' },
    read: { icon: 'check-all', label: 'read', tint: colors.primary },
};

/** The tick of one's own message. */
export const markOf = (status) => MARKS[status];

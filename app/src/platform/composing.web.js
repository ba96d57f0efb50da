/** At a desk Enter sends and Shift+Enter starts a new line, but not while an IME picks a word. */
export const isSendKey = ({ key, shiftKey, isComposing, keyCode }) =>
    key === 'Enter' &&
    !shiftKey &&
    !isComposing &&
    keyCode !== 229 &&
    !matchMedia('(pointer: coarse)').matches;

export const GROWING_INPUT = { rows: 1, style: { fieldSizing: 'content' } };

/** A browser makes room for its keyboard, and would also count new results as a drag. */
export const LIST_KEYBOARD_MODE = 'none';

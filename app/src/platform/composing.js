/** A phone's return key starts a new line. */
export const isSendKey = () => false;

/** A multiline input grows with its text by itself. */
export const GROWING_INPUT = { style: null };

/** The keyboard covers the end of a list, so it goes when the list is dragged. */
export const LIST_KEYBOARD_MODE = 'on-drag';

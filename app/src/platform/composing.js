/** A phone's return key starts a new line. */
export const isSendKey = () => false;

/** A multiline input grows with its text by itself. */
export const GROWING_INPUT = { style: null };

/** A scaled-down photo is still sharp on any phone's screen, and a page in it can be read. */
export const SCALED_SIDE = 2048;
export const PHOTO_QUALITY = 0.8;

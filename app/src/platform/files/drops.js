/** Nothing can be dropped on a phone's screen. */
export const watchDrops = () => () => {};

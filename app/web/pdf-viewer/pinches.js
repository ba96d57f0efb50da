const spanOf = ([a, b]) => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
const middleOf = ([a, b]) => [(a.clientX + b.clientX) / 2, (a.clientY + b.clientY) / 2];

/**
 * Calls `zoom({factor, origin})`, which says whether it used that step; small ones add up until it
 * does. pdf.js's own TouchManager gives screen positions, which are wrong below the app's header.
 */
export function watchPinches(element, zoom) {
    const listen = (event, listener) =>
        element.addEventListener(event, listener, { passive: false });
    let span = null;

    listen('touchstart', ({ touches }) => (span = touches.length === 2 ? spanOf(touches) : null));
    listen('touchmove', (event) => {
        const { touches } = event;
        if (!span || touches.length !== 2) return;
        if (event.cancelable) event.preventDefault();
        const now = spanOf(touches);
        if (zoom({ factor: now / span, origin: middleOf(touches) })) span = now;
    });
    // A pinch on a trackpad arrives as a turn of the wheel with Ctrl held.
    listen('wheel', (event) => {
        if (!event.ctrlKey) return;
        event.preventDefault();
        zoom({ factor: Math.exp(-event.deltaY / 200), origin: [event.clientX, event.clientY] });
    });
}

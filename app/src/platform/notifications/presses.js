/** Taps on notifications. One that comes before anyone listens, as at a cold start, is kept. */
export function createPresses() {
    let listener = null;
    let waiting = null;

    function report(data) {
        if (!data?.type) return;
        waiting = { type: data.type, itemId: data.itemId };
        handOver();
    }

    function handOver() {
        if (!listener || !waiting) return;
        const payload = waiting;
        waiting = null;
        listener(payload);
    }

    return {
        report,
        listen(newListener) {
            listener = newListener;
            handOver();
            return () => void (listener === newListener && (listener = null));
        },
    };
}

import { isLive, ringLeftMs } from '../../../../domain/calls.js';
import { MAX_PAGE_SIZE } from '../../../../domain/limits.js';

const MAX_ENDED_KEPT = 20;

/**
 * Keeps `byId` and `incomingId` of the calls store. Each record gains `skewMs`, by which the
 * device's clock is ahead of the server's.
 */
export function createCallDirectory({ http, realtime, lifecycle, platform, userId }, store) {
    const { device } = platform;
    let ringTimer;

    const ringLeft = (call) => ringLeftMs(call, userId, device.now() - call.skewMs);

    function show(calls) {
        const kept = [
            ...calls.filter(isLive),
            ...calls.filter((call) => !isLive(call)).slice(-MAX_ENDED_KEPT),
        ];
        const incoming = kept.find((call) => ringLeft(call) > 0);
        clearTimeout(ringTimer);
        if (incoming) ringTimer = setTimeout(() => show(held()), ringLeft(incoming));
        store.setState({
            byId: Object.fromEntries(kept.map((call) => [call.id, call])),
            incomingId: incoming?.id ?? null,
        });
    }

    const held = () => Object.values(store.getState().byId);
    const others = (id) => held().filter((call) => call.id !== id);

    function apply(call) {
        if (store.getState().byId[call.id]?.version > call.version) return;
        show([...others(call.id), { ...call, skewMs: device.now() - Date.parse(call.asOf) }]);
    }

    async function load(id) {
        try {
            apply(await http.get(`/calls/${encodeURIComponent(id)}`));
        } catch (error) {
            if (error.status === 404) show(others(id));
            throw error;
        }
    }

    async function catchUp() {
        const { items } = await http.get('/calls', { limit: MAX_PAGE_SIZE });
        items.forEach(apply);
        const gone = held().filter(
            (call) => isLive(call) && !items.some(({ id }) => id === call.id),
        );
        await Promise.all(gone.map(({ id }) => load(id)));
    }
    const refresh = () => catchUp().catch(() => {});

    realtime.on('call:ring', apply);
    realtime.on('call:state', apply);
    realtime.on('call:access', refresh);
    realtime.on('connect', refresh);
    lifecycle.on('stop', () => clearTimeout(ringTimer));

    /** Ends the ringing at once, also while the server cannot be told. */
    function markDeclined(id) {
        const call = store.getState().byId[id];
        if (call) show([...others(id), { ...call, respondedIds: [...call.respondedIds, userId] }]);
    }

    return { apply, load, markDeclined, ringLeft };
}

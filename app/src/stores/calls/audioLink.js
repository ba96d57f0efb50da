const CONNECT_MS = 15_000;

/**
 * Connects an opened microphone to the server, and again when a link that worked breaks.
 * `onStatus` is told 'connecting', 'connected' or 'failed'.
 */
export function createAudioLink({ realtime, audio, callId, onStatus }) {
    let attempt = null;
    let deadline;

    function wait(mine) {
        onStatus('connecting');
        clearTimeout(deadline);
        deadline = setTimeout(() => giveUp(mine), CONNECT_MS);
    }

    function giveUp(mine) {
        if (attempt !== mine) return;
        clearTimeout(deadline);
        if (mine.hasWorked) connect();
        else onStatus('failed');
    }

    function follow(mine, state) {
        if (attempt !== mine) return;
        if (state === 'disconnected') wait(mine);
        if (state === 'failed' || state === 'closed') giveUp(mine);
        if (state !== 'connected') return;
        mine.hasWorked = true;
        clearTimeout(deadline);
        onStatus('connected');
    }

    async function connect() {
        const mine = { hasWorked: false };
        attempt = mine;
        wait(mine);
        try {
            const offer = await realtime.ask('call:offer', { callId });
            if (attempt !== mine) return;
            const sdp = await audio.answer(offer.sdp, (state) => follow(mine, state));
            if (attempt !== mine) return;
            const { candidates } = await realtime.ask('call:answer', { callId, sdp });
            if (attempt === mine) await audio.connectTo(candidates);
        } catch {
            giveUp(mine);
        }
    }

    return {
        connect,
        close() {
            attempt = null;
            clearTimeout(deadline);
            return audio.close();
        },
    };
}

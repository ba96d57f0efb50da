// A browser has no earpiece to switch to, so with the speaker off it plays about as softly.
const EARPIECE_VOLUME = 0.2;

export function openAudioRoute() {
    const players = new Map();
    let volume = 1;

    return {
        startsOnSpeaker: true,
        play({ track, transceiver: { mid } }) {
            if (!players.has(mid)) players.set(mid, new Audio());
            const srcObject = new MediaStream([track]);
            Object.assign(players.get(mid), { autoplay: true, volume, srcObject });
        },
        setSpeaker(on) {
            volume = on ? 1 : EARPIECE_VOLUME;
            for (const player of players.values()) player.volume = volume;
        },
        close() {
            for (const player of players.values()) player.srcObject = null;
        },
    };
}

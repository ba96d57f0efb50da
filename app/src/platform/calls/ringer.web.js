const CADENCE_S = 3;

let sound = null;

export const ringer = {
    start(seconds) {
        ringer.stop();
        sound = new AudioContext();
        const volume = new GainNode(sound, { gain: 0 });
        for (let at = 0; at < seconds; at += CADENCE_S) {
            volume.gain.setTargetAtTime(0.1, at, 0.02).setTargetAtTime(0, at + 1, 0.05);
        }
        for (const frequency of [440, 480]) {
            const tone = new OscillatorNode(sound, { frequency });
            tone.connect(volume).connect(sound.destination);
            tone.start();
        }
    },
    stop() {
        sound?.close();
        sound = null;
    },
};

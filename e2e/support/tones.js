/** Runs in a page: its microphone plays one tone, and what its audio players play is measured. */
function installToneRig({ own, all }) {
    const sound = new AudioContext();
    navigator.mediaDevices.getUserMedia = async () => {
        const [tone, output] = [
            new OscillatorNode(sound, { frequency: own }),
            sound.createMediaStreamDestination(),
        ];
        tone.connect(new GainNode(sound, { gain: 0.3 })).connect(output);
        tone.start();
        return output.stream;
    };

    const analyser = new AnalyserNode(sound, { fftSize: 4096, smoothingTimeConstant: 0 });
    const sources = [];
    window.Audio = class extends Audio {
        constructor() {
            super();
            this.addEventListener('playing', () => {
                sources.push(sound.createMediaStreamSource(this.srcObject));
                sources.at(-1).connect(analyser);
            });
        }
    };
    window.heardTones = () => {
        const levels = new Float32Array(analyser.frequencyBinCount);
        analyser.getFloatFrequencyData(levels);
        const levelAt = (frequency) =>
            levels[Math.round((frequency * analyser.fftSize) / sound.sampleRate)];
        return all.filter((frequency) => levelAt(frequency) > -45);
    };

    window.links = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
        constructor(configuration) {
            super(configuration);
            window.links.push(this);
        }
    };
}

/** Reloads the page with `own` as its voice. `all` are the tones to listen for, in hertz. */
export async function giveTone(page, own, all) {
    await page.addInitScript(installToneRig, { own, all });
    await page.reload();
}

export const heardTones = (page) => page.evaluate(() => window.heardTones());

/** Every address that the page's calls were offered or sent to, and the outside servers they know. */
export const readLinks = (page) =>
    page.evaluate(async () => {
        const reports = await Promise.all(window.links.map((link) => link.getStats()));
        const stats = reports.flatMap((report) => [...report.values()]);
        const addressesOf = (type) => [
            ...new Set(stats.filter((stat) => stat.type === type).map(({ address }) => address)),
        ];
        return {
            iceServers: window.links.flatMap((link) => link.getConfiguration().iceServers),
            // A socket that is bound to no address is listed too, under the unspecified one.
            local: addressesOf('local-candidate').filter(
                (address) => !['0.0.0.0', '::'].includes(address),
            ),
            remote: addressesOf('remote-candidate'),
        };
    });

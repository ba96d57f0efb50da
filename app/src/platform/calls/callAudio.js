import { openAudioRoute } from './audioRoute.js';
import { mediaDevices, RTCPeerConnection } from './webrtc.js';

export const callAudio = {
    /** Takes the microphone for one call. */
    async open() {
        const stream = await mediaDevices.getUserMedia({ audio: true });
        const [microphone] = stream.getAudioTracks();
        let route = null;
        let connection = null;

        function disconnect() {
            const old = connection;
            connection = null;
            old?.close();
        }

        return {
            /** Returns whether the sound starts on the speaker. */
            begin(callId) {
                route = openAudioRoute(callId);
                return route.startsOnSpeaker;
            },
            /** Answers the server's offer on a new connection, whose states go to `onState`. */
            async answer(sdp, onState) {
                disconnect();
                const peer = new RTCPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });
                connection = peer;
                peer.addEventListener('track', route.play);
                peer.addEventListener('connectionstatechange', () => {
                    if (connection === peer) onState(peer.connectionState);
                });
                await peer.setRemoteDescription({ type: 'offer', sdp });
                // This takes the offer's first line, which is the one that the server listens to.
                peer.addTrack(microphone, stream);
                const answer = await peer.createAnswer();
                await peer.setLocalDescription(answer);
                return answer.sdp;
            },
            connectTo: (candidates) =>
                Promise.all(
                    candidates.map((candidate) =>
                        connection.addIceCandidate({ candidate, sdpMLineIndex: 0 }),
                    ),
                ),
            setMuted: (muted) => void (microphone.enabled = !muted),
            setSpeaker: (on) => route.setSpeaker(on),
            close() {
                disconnect();
                microphone.stop();
                // A phone frees its recorder only once the stream is released.
                stream.release?.();
                return route?.close();
            },
        };
    },
};

export const spies = (...names) =>
    Object.fromEntries(names.map((name) => [name, jest.fn(async () => {})]));
export const EMITTER = ['addListener', 'removeListeners'];

export function webRtcModule() {
    const track = { id: 'mic', kind: 'audio', enabled: true, remote: false, readyState: 'live' };
    const described = (sdpInfo) => ({ sdpInfo, newTransceivers: [], transceiversInfo: [] });
    const rtpParameters = { codecs: [], headerExtensions: [], encodings: [], rtcp: {} };
    const sender = { id: 'sender', rtpParameters };
    return {
        ...spies(...EMITTER, 'peerConnectionClose', 'mediaStreamTrackSetEnabled'),
        ...spies('mediaStreamRelease', 'mediaStreamTrackRelease', 'mediaStreamRemoveTrack'),
        requestPermission: async () => true,
        getUserMedia: jest.fn((_constraints, success) => success('stream', [track])),
        peerConnectionInit: jest.fn(() => true),
        peerConnectionSetRemoteDescription: jest.fn(async (_id, offer) => described(offer)),
        peerConnectionAddTrack: jest.fn(() => ({
            transceiverOrder: 0,
            sender,
            transceiver: { sender, receiver: { id: 'receiver', rtpParameters } },
        })),
        peerConnectionAddICECandidate: jest.fn(async () => ({ type: 'offer', sdp: 'an offer' })),
        peerConnectionCreateAnswer: async () => described({ type: 'answer', sdp: 'the answer' }),
        peerConnectionSetLocalDescription: async (_id, answer) => described(answer),
    };
}

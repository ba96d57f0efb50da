import { EMITTER, spies, webRtcModule } from './support/webRtcModule.js';

/** The adapters and the libraries' own JavaScript, as they load on a phone. */
function load(os) {
    jest.resetModules();
    const {
        DeviceEventEmitter,
        NativeModules,
        PermissionsAndroid,
        Platform,
    } = require('react-native');
    Platform.OS = os;
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    const native = {
        WebRTCModule: webRtcModule(),
        InCallManager: spies(
            'start',
            'stop',
            'setForceSpeakerphoneOn',
            'startRingtoneWithVibration',
            'stopRingtone',
        ),
        NotifeeApiModule: spies(
            ...EMITTER,
            'createChannel',
            'displayNotification',
            'stopForegroundService',
        ),
    };
    native.NotifeeApiModule.getConstants = () => ({ ANDROID_API_LEVEL: 35 });
    Object.assign(NativeModules, native);
    const { callAudio } = require('../../src/platform/calls/callAudio.js');
    const { ringer } = require('../../src/platform/calls/ringer.js');
    require('react-native-webrtc/lib/commonjs/Logger').default.enable('');
    const report = (pcId, connectionState) =>
        DeviceEventEmitter.emit('peerConnectionStateChanged', { pcId, connectionState });
    return { ...native, callAudio, ringer, report };
}

test('the offer is answered with the microphone and no outside server; only the newest link reports', async () => {
    const { callAudio, WebRTCModule, report } = load('ios');
    const audio = await callAudio.open();
    audio.begin('call-1');
    const [onOld, onNew] = [jest.fn(), jest.fn()];
    await audio.answer('an offer', onOld);
    expect(await audio.answer('another offer', onNew)).toBe('the answer');

    const [[, oldId], [configuration, newId]] = WebRTCModule.peerConnectionInit.mock.calls;
    expect(configuration.iceServers).toEqual([]);
    expect(WebRTCModule.getUserMedia.mock.calls[0][0].video).toBeFalsy();
    expect(WebRTCModule.peerConnectionAddTrack).toHaveBeenLastCalledWith(newId, 'mic', {
        streamIds: ['stream'],
    });
    expect(WebRTCModule.peerConnectionClose.mock.calls).toEqual([[oldId]]);
    await audio.connectTo(['candidate:1']);
    expect(WebRTCModule.peerConnectionAddICECandidate).toHaveBeenCalledWith(
        newId,
        expect.objectContaining({ candidate: 'candidate:1', sdpMLineIndex: 0 }),
    );
    report(oldId, 'failed');
    report(newId, 'connected');
    expect([onOld.mock.calls, onNew.mock.calls]).toEqual([[], [['connected']]]);
});

test('mute and speaker reach the phone, and hanging up frees the microphone', async () => {
    const { callAudio, WebRTCModule, InCallManager, NotifeeApiModule } = load('ios');
    const audio = await callAudio.open();
    expect(audio.begin('call-1')).toBe(false);
    expect(InCallManager.start).toHaveBeenCalledWith('audio', true, '');

    audio.setMuted(true);
    expect(WebRTCModule.mediaStreamTrackSetEnabled).toHaveBeenLastCalledWith(-1, 'mic', false);
    audio.setSpeaker(true);
    audio.setSpeaker(false);
    expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[1], [0]]);

    await audio.close();
    expect(WebRTCModule.mediaStreamTrackRelease).toHaveBeenCalledWith('mic');
    expect(InCallManager.stop).toHaveBeenCalled();
    expect(NotifeeApiModule.displayNotification).not.toHaveBeenCalled();
});

test('on Android a microphone service runs for as long as the call', async () => {
    const { callAudio, NotifeeApiModule } = load('android');
    const audio = await callAudio.open();
    audio.begin('call-1');
    await audio.close();

    const { displayNotification, stopForegroundService } = NotifeeApiModule;
    expect(displayNotification.mock.calls[0][0]).toMatchObject({
        data: { type: 'call', itemId: 'call-1' },
        android: { asForegroundService: true, foregroundServiceTypes: [128] },
    });
    expect(stopForegroundService.mock.invocationCallOrder[0]).toBeGreaterThan(
        displayNotification.mock.invocationCallOrder[0],
    );
});

test('the ringtone is given the time at which to stop by itself', () => {
    const { ringer, InCallManager } = load('android');
    ringer.start(40);
    ringer.stop();
    expect(InCallManager.startRingtoneWithVibration).toHaveBeenCalledWith(
        '_DEFAULT_',
        40,
        expect.any(Array),
    );
    expect(InCallManager.stopRingtone).toHaveBeenCalled();
});

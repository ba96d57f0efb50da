const TASK = { type: 'task_assigned', itemId: 'task-1' };
const CHAT = { type: 'message', itemId: 'chat-1' };
const NOTIFICATION = {
    id: 'chat-1',
    title: 'R&D',
    body: '<b>1 < 2</b>',
    channel: { id: 'message', name: 'Messages' },
    data: CHAT,
};

/** The adapter and the library's own JavaScript, as they load on a phone. */
function load(os, initialNotification = null) {
    jest.resetModules();
    const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
    Platform.OS = os;
    const tasks = new Map();
    jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, task) =>
        tasks.set(name, task),
    );
    const native = {
        getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
        addListener: jest.fn(),
        removeListeners: jest.fn(),
        createChannel: jest.fn(async () => {}),
        displayNotification: jest.fn(async () => {}),
        cancelDisplayedNotification: jest.fn(async () => {}),
        cancelDisplayedNotifications: jest.fn(async () => {}),
        getInitialNotification: jest.fn(async () => initialNotification),
    };
    NativeModules.NotifeeApiModule = native;
    const EVENT = 'app.notifee.notification-event';
    const eventOf = (type, data) => ({ type, detail: { notification: { data } } });
    return {
        native,
        notifier: require('../../src/platform/notifications/notifier.js').notifier,
        inFront: (...event) => DeviceEventEmitter.emit(EVENT, eventOf(...event)),
        inBackground: (...event) => tasks.get(EVENT)()(eventOf(...event)),
    };
}
const [DISMISSED, PRESSED] = [0, 1];

test("Android gets a channel for each type, and users' text escaped from its HTML", async () => {
    const { native, notifier } = load('android');
    await notifier.show(NOTIFICATION);
    expect(native.createChannel.mock.calls[0][0]).toMatchObject({ id: 'message', importance: 4 });
    expect(native.displayNotification.mock.calls[0][0]).toMatchObject({
        id: 'chat-1',
        title: 'R&#38;D',
        body: '&#60;b&#62;1 &#60; 2&#60;/b&#62;',
        data: CHAT,
        android: {
            channelId: 'message',
            pressAction: { id: 'default', launchActivity: 'default' },
        },
    });
});

test('iOS gets the text as it is, and notifications can be taken back', async () => {
    const { native, notifier } = load('ios');
    await notifier.show(NOTIFICATION);
    expect(native.displayNotification.mock.calls[0][0]).toMatchObject({ title: 'R&D', data: CHAT });
    await notifier.dismiss('chat-1');
    await notifier.dismissAll();
    expect(native.cancelDisplayedNotification).toHaveBeenCalledWith('chat-1');
    expect(native.cancelDisplayedNotifications).toHaveBeenCalled();
});

test('the tap that started the app is reported once, also if someone else then signs in', async () => {
    const { native, notifier } = load('android', { notification: { data: TASK } });
    const [first, second] = [jest.fn(), jest.fn()];
    const stop = notifier.onPress(first);
    await native.getInitialNotification.mock.results[0].value;
    stop();
    notifier.onPress(second);
    await Promise.resolve();
    expect([first.mock.calls, second.mock.calls]).toEqual([[[TASK]], []]);
});

test('a tap in the background waits for the screens, and a swipe opens nothing', async () => {
    const { notifier, inFront, inBackground } = load('android');
    await inBackground(PRESSED, TASK);
    const listener = jest.fn();
    notifier.onPress(listener);
    inFront(DISMISSED, TASK);
    inFront(PRESSED, CHAT);
    expect(listener.mock.calls).toEqual([[TASK], [CHAT]]);
});

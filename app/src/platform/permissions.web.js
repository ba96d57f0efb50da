const BROWSER_NAMES = { location: 'geolocation' };

// Some browsers do not know the camera or the microphone by name here.
const stateOf = (name) =>
    navigator.permissions.query({ name: BROWSER_NAMES[name] ?? name }).then(
        ({ state }) => state,
        () => 'prompt',
    );

async function tryMedia(constraints) {
    try {
        const stream = await navigator.mediaDevices.getUserMedia(constraints);
        stream.getTracks().forEach((track) => track.stop());
        return true;
    } catch {
        return false;
    }
}

const REQUESTS = {
    camera: () => tryMedia({ video: true }),
    microphone: () => tryMedia({ audio: true }),
    notifications: async () => (await window.Notification?.requestPermission()) === 'granted',
    // A browser asks only when a position is wanted.
    location: async () => (await stateOf('location')) !== 'denied',
};

const check = async (name) => (await stateOf(name)) === 'granted';

export const permissions = {
    check,
    request: async (name) => (await check(name)) || REQUESTS[name](),
    /** A page cannot open the browser's settings. */
    openSettings: async () => false,
};

import Geolocation from '@react-native-community/geolocation';

const PERMISSION_DENIED = 1;
const TIMEOUT_MS = 12_000;

function read(enableHighAccuracy) {
    // The permissions adapter has asked already, and the app never locates in the background.
    Geolocation.setRNConfiguration({
        skipPermissionRequests: true,
        authorizationLevel: 'whenInUse',
        enableBackgroundLocationUpdates: false,
    });
    const options = { enableHighAccuracy, timeout: TIMEOUT_MS, maximumAge: 0 };
    return new Promise((resolve, reject) =>
        Geolocation.getCurrentPosition(
            ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
            (error) => (error.code === PERMISSION_DENIED ? resolve(null) : reject(error)),
            options,
        ),
    );
}

export const locator = {
    /**
     * `{lat, lng}`, or null if the permission is refused. Rejects when no position can be found.
     * On Android high accuracy means satellites alone, which do not reach into most offices.
     */
    position: () => read(true).catch(() => read(false)),
};

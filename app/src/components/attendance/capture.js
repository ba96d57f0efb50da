import { takePhotos } from '../files/camera.js';
import { openSettings } from '../files/openSettings.js';
import { confirm } from '../ui/confirm.js';

async function offerSettings(title, text) {
    if (await confirm({ title, text, action: 'Open settings' })) await openSettings();
    return null;
}

const NO_POSITION = {
    title: 'Your position could not be found',
    text: 'Check that location is switched on, or move nearer to a window.',
    action: 'Retry',
};

/** The device's `{lat, lng}`, or null once the user has been told why there is none. */
export async function capturePosition({ permissions, locator }) {
    do {
        try {
            const position = (await permissions.request('location')) && (await locator.position());
            if (position) return position;
        } catch {
            continue;
        }
        return offerSettings(
            'Location permission is off',
            'Allow this app to use your location. It is read only when you ask for it.',
        );
    } while (await confirm(NO_POSITION));
    return null;
}

/** `{selfie}`, with none if the camera is refused and the company allows that; or else null. */
export async function captureSelfie(title, { allowCheckInWithoutPhoto }) {
    try {
        const options = { title, facing: 'front', scaleDown: true, onDenied: 'throw' };
        const [selfie] = await takePhotos(options);
        return selfie ? { selfie } : null;
    } catch (error) {
        if (error.code !== 'CAMERA_DENIED') throw error;
        if (allowCheckInWithoutPhoto) return {};
        return offerSettings(
            'Camera permission is off',
            'Your company requires a selfie. Allow this app to use the camera.',
        );
    }
}

import { useEffect } from 'react';
import { create } from 'zustand';
import { permissions } from '../../platform/permissions.js';
import { confirm } from '../ui/confirm.js';
import { CameraSession } from './CameraSession.js';
import { openSettings } from './openSettings.js';

const useRequest = create(() => ({ request: null }));

function finish(photos) {
    const { request } = useRequest.getState();
    useRequest.setState({ request: null });
    request?.resolve(photos);
}

/**
 * Opens the camera, and resolves with the photos taken: none if it was closed. Takes `{facing,
 * multiple, title, scaleDown}`. A refused permission is explained, or with `onDenied: 'throw'`
 * thrown with the code CAMERA_DENIED.
 */
export async function takePhotos({ onDenied, ...options } = {}) {
    if (await permissions.request('camera')) {
        finish([]);
        return new Promise((resolve) => useRequest.setState({ request: { options, resolve } }));
    }
    const title = 'The camera is not available';
    if (onDenied === 'throw') throw Object.assign(new Error(title), { code: 'CAMERA_DENIED' });
    const text = 'Allow Employee Workflow to use the camera, then try again.';
    if (await confirm({ title, text, action: 'Open settings' })) await openSettings();
    return [];
}

export const CameraHost = () => {
    const { request } = useRequest();
    // Signing out must not leave the camera waiting for the next person.
    useEffect(() => () => finish([]), []);
    return request && <CameraSession {...request.options} onFinish={finish} />;
};

import ImageEditor from '@react-native-community/image-editor';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Camera } from 'react-native-camera-kit';
import { PHOTO_QUALITY, SCALED_SIDE } from './photoSize.js';
import { asPicked, placeAt, removeIfPresent } from './places.js';

async function scaledDown(uri) {
    // The camera reports the size of its view on Android, and of its unturned sensor on iOS.
    const { width, height } = await Image.getSize(uri);
    const scale = SCALED_SIDE / Math.max(width, height);
    if (scale >= 1) return uri;
    const scaled = await ImageEditor.cropImage(uri, {
        offset: { x: 0, y: 0 },
        size: { width, height },
        displaySize: { width: Math.round(width * scale), height: Math.round(height * scale) },
        quality: PHOTO_QUALITY,
        format: 'jpeg',
    });
    await removeIfPresent(placeAt(uri));
    return scaled.uri;
}

/** The live picture. Its ref has `capture({name, scaleDown})`, which gives a picked file. */
export const Viewfinder = ({ ref, facing, onReady, onFailure }) => {
    const camera = useRef(null);
    // The library has no event for this.
    useEffect(() => void onReady(), [onReady]);

    useImperativeHandle(ref, () => ({
        async capture({ name, scaleDown }) {
            const { uri } = await camera.current.capture();
            return asPicked(scaleDown ? await scaledDown(uri) : uri, name, 'image/jpeg');
        },
    }));

    return (
        <Camera
            ref={camera}
            cameraType={facing}
            flashMode="auto"
            resizeMode="contain"
            onError={({ nativeEvent }) => onFailure(new Error(nativeEvent.errorMessage))}
            style={StyleSheet.absoluteFill}
        />
    );
};

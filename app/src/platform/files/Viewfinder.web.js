import { useEffect, useImperativeHandle, useRef } from 'react';
import { asPicked } from './blobs.web.js';
import { encodePicture } from './photos.web.js';
import { SCALED_SIDE } from './photoSize.js';

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };
const MIRRORED = { ...FILL, transform: 'scaleX(-1)' };

const stop = (stream) => stream.getTracks().forEach((track) => track.stop());

export const Viewfinder = ({ ref, facing, onReady, onFailure }) => {
    const video = useRef(null);

    useEffect(() => {
        let isShown = true;
        const facingMode = facing === 'front' ? 'user' : 'environment';
        const opening = navigator.mediaDevices.getUserMedia({
            video: { facingMode, width: { ideal: SCALED_SIDE } },
        });
        opening.then(
            (stream) => isShown && (video.current.srcObject = stream),
            (error) => isShown && onFailure(error),
        );
        return () => {
            isShown = false;
            opening.then(stop, () => {});
        };
    }, [facing, onFailure]);

    useImperativeHandle(ref, () => ({
        async capture({ name }) {
            const { videoWidth: width, videoHeight: height } = video.current;
            const options = { width, height, maxSide: SCALED_SIDE, type: 'image/jpeg' };
            return asPicked(await encodePicture(video.current, options), name);
        },
    }));

    return (
        <video
            ref={video}
            aria-hidden
            autoPlay
            muted
            playsInline
            onLoadedData={onReady}
            style={facing === 'front' ? MIRRORED : FILL}
        />
    );
};

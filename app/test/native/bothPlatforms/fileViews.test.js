import { native } from '../support/nativeModules.js';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { PdfFrame } from '../../../src/platform/files/PdfFrame.js';
import { Viewfinder } from '../../../src/platform/files/Viewfinder.js';
import { leaveInCache } from '../support/fileModules.js';

describe('the viewfinder', () => {
    async function capture(options, photoSize) {
        // The size that comes with a capture is not that of the upright photo.
        const uri = leaveInCache('ckcap.jpg', 'original');
        native.RNCameraKitModule.capture.mockResolvedValue({ uri, width: 390, height: 600 });
        native.RNCImageEditor.cropImage
            .mockClear()
            .mockResolvedValue({ uri: leaveInCache('cropped.jpg', 'scaled') });
        jest.spyOn(Image, 'getSize').mockResolvedValue(photoSize);
        const ref = createRef();
        render(<Viewfinder ref={ref} facing="front" onReady={() => {}} />);
        const picked = await ref.current.capture({ name: 'Photo.jpg', ...options });
        expect(picked).toMatchObject({ name: 'Photo.jpg', mime: 'image/jpeg' });
        return readFileSync(fileURLToPath(picked.uri), 'utf8');
    }

    test('scales the whole upright photo on request', async () => {
        expect(await capture({ scaleDown: true }, { width: 3072, height: 4096 })).toBe('scaled');
        expect(native.RNCImageEditor.cropImage.mock.calls[0][1]).toMatchObject({
            offset: { x: 0, y: 0 },
            size: { width: 3072, height: 4096 },
            displaySize: { width: 1536, height: 2048 },
        });
    });

    test('otherwise gives the photo as taken', async () => {
        expect(await capture({}, { width: 3072, height: 4096 })).toBe('original');
        expect(await capture({ scaleDown: true }, { width: 1200, height: 1600 })).toBe('original');
    });
});

describe('the PDF frame', () => {
    const props = () => screen.UNSAFE_getByType(WebView).props;

    test('loads the bundled page and no other', () => {
        render(<PdfFrame />);
        expect(props().source.uri).toBe(
            Platform.select({
                android: 'file:///android_asset/pdf-viewer/index.html',
                ios: 'file:///Apps/Employee%20Workflow.app/pdf-viewer/index.html',
            }),
        );
        expect(props().onShouldStartLoadWithRequest({ url: props().source.uri })).toBe(true);
        expect(props().onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
    });

    test('passes messages on, and gives up on a page that keeps dying', () => {
        const onMessage = jest.fn();
        render(<PdfFrame onMessage={onMessage} />);
        props().onMessage({ nativeEvent: { data: '{"type":"ready"}' } });
        for (let deaths = 0; deaths < 3; deaths += 1) act(() => props().onRenderProcessGone());
        expect(onMessage.mock.calls).toEqual([
            [{ type: 'ready' }],
            [{ type: 'failed', problem: 'tooComplex' }],
        ]);
    });
});

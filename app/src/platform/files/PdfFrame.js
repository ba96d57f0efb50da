import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { uriOf } from './places.js';

const MAX_RESTARTS = 2;

/** The bundled viewer page. Its ref has `post(message)`, and `onMessage` hears the page's own. */
export const PdfFrame = ({ ref, onMessage }) => {
    const webView = useRef(null);
    const [restarts, setRestarts] = useState(0);
    const folder = uriOf(
        `${Platform.OS === 'ios' ? MainBundlePath : '/android_asset'}/pdf-viewer/`,
    );

    useImperativeHandle(ref, () => ({
        post: (message) => webView.current?.postMessage(JSON.stringify(message)),
    }));

    // The system ends a page's process when memory is short, as it may while the app is away.
    const restart = () =>
        restarts < MAX_RESTARTS
            ? setRestarts(restarts + 1)
            : onMessage({ type: 'failed', problem: 'tooComplex' });

    return (
        <WebView
            key={restarts}
            ref={webView}
            accessibilityLabel="PDF pages"
            source={{ uri: `${folder}index.html` }}
            // An address outside this list would be opened in the browser without a question.
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
            // For the character maps and fonts beside the page.
            allowFileAccess
            allowFileAccessFromFileURLs
            allowingReadAccessToURL={folder}
            onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data))}
            onContentProcessDidTerminate={restart}
            onRenderProcessGone={restart}
            setBuiltInZoomControls={false}
            allowsLinkPreview={false}
            textZoom={100}
            bounces={false}
        />
    );
};

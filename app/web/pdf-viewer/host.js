// The app that shows this page: a WebView on a phone, or the parent of this frame.

export function tell(type, details) {
    const message = JSON.stringify({ type, ...details });
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
    else parent.postMessage(message, location.origin);
}

export function obey(commands) {
    function hear({ source, data }) {
        if (!window.ReactNativeWebView && source !== parent) return;
        const { type, ...details } = JSON.parse(data);
        commands[type](details);
    }
    // Android's WebView sends its messages to the document, from where they do not bubble.
    window.addEventListener('message', hear, { capture: true });
}

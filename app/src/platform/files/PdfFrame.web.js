import { useEffect, useImperativeHandle, useRef } from 'react';

const PAGE = `${import.meta.env.PDF_VIEWER}index.html`;
const FILL = { position: 'absolute', width: '100%', height: '100%', border: 0 };

export const PdfFrame = ({ ref, onMessage }) => {
    const frame = useRef(null);

    useImperativeHandle(ref, () => ({
        post: (message) =>
            frame.current.contentWindow.postMessage(JSON.stringify(message), location.origin),
    }));

    useEffect(() => {
        const hear = ({ source, data }) =>
            source === frame.current?.contentWindow && onMessage(JSON.parse(data));
        window.addEventListener('message', hear);
        return () => window.removeEventListener('message', hear);
    }, [onMessage]);

    return <iframe ref={frame} title="PDF pages" src={PAGE} style={FILL} />;
};

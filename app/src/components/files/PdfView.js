import { useEffect, useRef, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useOpenedCopy } from '../../hooks/useLocalCopy.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { PdfFrame } from '../../platform/files/PdfFrame.js';
import { colors, TOUCH_SIZE } from '../../theme/index.js';
import { Spinner } from '../common/Spinner.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { confirm } from '../ui/confirm.js';
import { toast } from '../ui/toast.js';
import { PageJumpSheet } from './PageJumpSheet.js';
import { NoPreview, NotHereYet } from './Unshown.js';
import { ZoomBar } from './ZoomBar.js';

// A link in a PDF can hide its address behind any words.
async function followLink({ url }) {
    if (!/^(https?|mailto|tel):/i.test(url)) return;
    if (await confirm({ title: 'Open this link?', text: url, action: 'Open' })) {
        await Linking.openURL(url);
    }
}

const Pages = ({ file, copy, marker, initialPage, onTap, onLoaded }) => {
    const { localFiles } = useWorkspace().platform;
    const frame = useRef(null);
    const [pageCount, setPageCount] = useState(0);
    const [page, setPage] = useState(1);
    const [problem, setProblem] = useState(copy.sizeBytes ? null : 'damaged');
    const [isJumping, setJumping] = useState(false);
    const post = (type, details) => frame.current?.post({ type, ...details });

    const listeners = {
        ready: () => post('open', { length: copy.sizeBytes, initialPage }),
        need: async ({ start, end }) =>
            post('bytes', { start, base64: await localFiles.readBase64(copy.path, start, end) }),
        loaded(details) {
            setPageCount(details.pageCount);
            onLoaded?.(details);
        },
        page: (details) => setPage(details.page),
        tap: onTap,
        link: onTap ? undefined : followLink,
        failed: (details) => setProblem(details.problem),
    };
    const hear = async ({ type, ...details }) => listeners[type]?.(details);

    useEffect(() => {
        if (pageCount) frame.current?.post({ type: 'mark', place: marker });
    }, [marker, pageCount]);

    if (problem) return <NoPreview file={file} problem={problem} />;
    return (
        <>
            <PdfFrame ref={frame} onMessage={(message) => hear(message).catch(toast.error)} />
            {pageCount ? (
                <ZoomBar onZoom={(factor) => post('zoom', { factor })}>
                    <Touch
                        label={`Page ${page} of ${pageCount}. Go to a page`}
                        onPress={() => setJumping(true)}
                        style={styles.position}
                    >
                        <Type variant="label">
                            {page} of {pageCount}
                        </Type>
                    </Touch>
                </ZoomBar>
            ) : (
                <View style={styles.opening}>
                    <Spinner />
                </View>
            )}
            {isJumping && (
                <PageJumpSheet
                    pageCount={pageCount}
                    onJump={(chosen) => post('goTo', { page: chosen })}
                    onClose={() => setJumping(false)}
                />
            )}
        </>
    );
};

/**
 * A PDF's pages, drawn as they come into view. `onTap` gives `{page, x, y}` and `marker` takes
 * `{page, x, y, width, height}`: pages count from 1, and the rest are fractions of the page as
 * shown, from its top left. `initialPage` is a number or 'last'.
 */
export const PdfView = ({ file, style, ...props }) => {
    const { copy, ...waiting } = useOpenedCopy(file, 'content');
    return (
        <View style={[styles.view, style]}>
            {copy ? (
                <Pages key={copy.path} file={file} copy={copy} {...props} />
            ) : (
                <NotHereYet file={file} {...waiting} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    view: { flex: 1, overflow: 'hidden' },
    opening: {
        position: 'absolute',
        inset: 0,
        justifyContent: 'center',
        backgroundColor: colors.page,
    },
    position: { minWidth: 64, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});

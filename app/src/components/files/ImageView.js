import { useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, useImageResolution } from 'react-native-zoom-toolkit';
import { useOpenedCopy } from '../../hooks/useLocalCopy.js';
import { useLocalUri } from '../../hooks/useLocalUri.js';
import { colors } from '../../theme/index.js';
import { NoPreview, NotHereYet } from './Unshown.js';
import { ZoomBar } from './ZoomBar.js';

const MAX_ZOOM = 6;

const Zoomable = ({ uri, label }) => {
    const zoomer = useRef(null);
    const [room, setRoom] = useState(null);
    const { resolution } = useImageResolution({ uri });
    const zoomBy = (factor) => zoomer.current?.zoom(zoomer.current.getState().scale * factor);

    return (
        <View style={styles.stage} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
            {room && resolution && (
                <ResumableZoom ref={zoomer} maxScale={MAX_ZOOM} extendGestures>
                    <Image
                        source={{ uri }}
                        accessibilityLabel={label}
                        // Android would otherwise decode it at the size of the screen, too small to zoom.
                        resizeMethod="scale"
                        style={[
                            styles.image,
                            fitContainer(resolution.width / resolution.height, room),
                        ]}
                    />
                </ResumableZoom>
            )}
            <ZoomBar onZoom={zoomBy} />
        </View>
    );
};

/** The server's upright preview, which any device can show whatever the format of the original. */
export const ImageView = ({ file }) => {
    const { copy, failure, retry } = useOpenedCopy(file, 'preview');
    const uri = useLocalUri(copy?.path);

    if (failure?.code === 'NO_PREVIEW') {
        return (
            <NoPreview
                file={file}
                text="This picture is damaged, or of a kind that cannot be shown here."
            />
        );
    }
    if (!uri) return <NotHereYet file={file} failure={failure} retry={retry} />;
    return <Zoomable uri={uri} label={file.name} />;
};

const styles = StyleSheet.create({
    stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.night },
    image: { backgroundColor: colors.card },
});

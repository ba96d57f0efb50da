import { useEffect, useRef, useState } from 'react';
import { Image, StatusBar, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction.js';
import { useSteadyCallback } from '../../hooks/useSteadyCallback.js';
import { takeBackButton } from '../../platform/backButton.js';
import { Viewfinder } from '../../platform/files/Viewfinder.js';
import { colors, radius, space } from '../../theme/index.js';
import { photoName } from '../../utils/photoName.js';
import { counted } from '../../utils/wording.js';
import { ActionButton } from '../common/ActionButton.js';
import { RoundButton } from '../common/RoundButton.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { CountBadge } from '../ui/Badges.js';
import { confirm } from '../ui/confirm.js';
import { Notice } from '../ui/Notice.js';

/** The full-screen camera. One photo is reviewed before use; `multiple` ones are taken in a row. */
export const CameraSession = ({ title = 'Camera', multiple, scaleDown, onFinish, ...options }) => {
    const insets = useSafeAreaInsets();
    const viewfinder = useRef(null);
    const [facing, setFacing] = useState(options.facing ?? 'back');
    const [isReady, setReady] = useState(false);
    const [failure, setFailure] = useState(null);
    const [photos, setPhotos] = useState([]);
    const latest = photos[photos.length - 1];
    const isReviewing = !multiple && Boolean(latest);

    const [capture, capturing] = useAction(async () => {
        const photo = await viewfinder.current.capture({ name: photoName(), scaleDown });
        setPhotos((taken) => [...taken, photo]);
    });

    async function close() {
        const question = {
            title: `Discard ${counted(photos.length, 'photo')}?`,
            action: 'Discard',
        };
        if (!multiple || !latest || (await confirm({ ...question, danger: true }))) onFinish([]);
    }
    const onBack = useSteadyCallback(close);
    useEffect(() => takeBackButton(onBack), [onBack]);

    return (
        <Portal>
            <StatusBar barStyle="light-content" />
            <View
                role="dialog"
                aria-modal
                aria-label={title}
                style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
            >
                <View style={styles.heading}>
                    <RoundButton {...ON_DARK} icon="close" label="Close camera" onPress={close} />
                    <Type variant="title" center color={colors.onPrimary} style={styles.fill}>
                        {title}
                    </Type>
                    <RoundButton
                        {...ON_DARK}
                        icon="camera-flip-outline"
                        label="Switch camera"
                        disabled={isReviewing}
                        onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
                    />
                </View>
                <View style={styles.fill}>
                    <Viewfinder
                        ref={viewfinder}
                        facing={facing}
                        onReady={() => setReady(true)}
                        onFailure={setFailure}
                    />
                    {isReviewing && (
                        <Image
                            source={{ uri: latest.uri }}
                            accessibilityLabel="The photo taken"
                            resizeMode="contain"
                            style={styles.review}
                        />
                    )}
                    {failure && (
                        <Notice
                            tone="error"
                            text="The camera could not start. Close any other app that is using it, and try again."
                            style={styles.failure}
                        />
                    )}
                </View>
                {isReviewing ? (
                    <View style={styles.controls}>
                        <ActionButton
                            kind="outline"
                            title="Retake"
                            onPress={() => setPhotos([])}
                            style={styles.fill}
                        />
                        <ActionButton
                            title="Use photo"
                            onPress={() => onFinish(photos)}
                            style={styles.fill}
                        />
                    </View>
                ) : (
                    <View style={styles.controls}>
                        <View style={styles.fill}>
                            {latest && <Stack latest={latest} count={photos.length} />}
                        </View>
                        <Touch
                            label="Take photo"
                            disabled={!isReady || capturing}
                            onPress={capture}
                            style={styles.shutter}
                        >
                            <View style={styles.shutterDisc} />
                        </Touch>
                        <View style={styles.fill}>
                            {latest && (
                                <ActionButton
                                    title="Done"
                                    disabled={capturing}
                                    onPress={() => onFinish(photos)}
                                />
                            )}
                        </View>
                    </View>
                )}
            </View>
        </Portal>
    );
};

const ON_DARK = { kind: 'plain', color: colors.onPrimary };

const Stack = ({ latest, count }) => (
    <View role="img" aria-label={`${counted(count, 'photo')} taken`} style={styles.latest}>
        <Image source={{ uri: latest.uri }} style={styles.latest} />
        <CountBadge count={count} style={styles.count} />
    </View>
);

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.night },
    fill: { flex: 1 },
    heading: { flexDirection: 'row', alignItems: 'center', padding: space.gap },
    review: { position: 'absolute', inset: 0, backgroundColor: colors.night },
    failure: { position: 'absolute', top: 0, left: space.page, right: space.page },
    controls: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.page,
        height: 120,
        paddingHorizontal: space.page,
    },
    shutter: { padding: 4, borderRadius: 38, borderWidth: 4, borderColor: colors.onPrimary },
    shutterDisc: { width: 60, height: 60, borderRadius: 30, backgroundColor: colors.onPrimary },
    latest: { width: 56, height: 56, borderRadius: radius.tile },
    count: { position: 'absolute', top: -6, right: -6 },
});

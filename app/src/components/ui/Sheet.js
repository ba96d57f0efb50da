import { NavigationContext } from '@react-navigation/native';
import {
    createContext,
    use,
    useCallback,
    useEffect,
    useLayoutEffect,
    useSyncExternalStore,
} from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSteadyCallback } from '../../hooks/useSteadyCallback.js';
import { takeBackButton } from '../../platform/backButton.js';
import { colors, space } from '../../theme/index.js';
import { RoundButton } from '../common/RoundButton.js';
import { Type } from '../common/Type.js';
import { AboveKeyboard } from './AboveKeyboard.js';
import { useCovering } from './BehindSheets.js';
import { CrashGuard } from './CrashGuard.js';

// A portal's content is outside its screen, so a sheet hands the screen on to those inside it.
const ScreenContext = createContext(null);

/** False while another screen is open over this one. Some sheets belong to no screen. */
function useIsUncovered(screen) {
    const subscribe = useCallback(
        (listener) => {
            const stops = ['focus', 'blur'].map((event) => screen?.addListener(event, listener));
            return () => stops.forEach((stop) => stop?.());
        },
        [screen],
    );
    return useSyncExternalStore(subscribe, () => screen?.isFocused() ?? true);
}

/**
 * A bottom sheet, open for as long as it is rendered. Its content scrolls, with padding unless it
 * is `flush`. A `tall` one fills most of the screen, and leaves scrolling to a list inside it.
 */
export const Sheet = ({ title, onClose, flush, tall, children }) => {
    const insets = useSafeAreaInsets();
    const screen = use(ScreenContext) ?? use(NavigationContext);
    const isShown = useIsUncovered(screen);
    useCovering(isShown);
    // Taking the button anew would take it from a sheet above this one.
    const close = useSteadyCallback(() => onClose());
    useEffect(() => (isShown ? takeBackButton(close) : undefined), [isShown, close]);
    // The content is mounted after this, so a field in it can still take the focus.
    useLayoutEffect(() => void Keyboard.dismiss(), []);

    const content = (
        <ScreenContext value={screen}>
            <CrashGuard onLeave={close}>{children}</CrashGuard>
        </ScreenContext>
    );

    return (
        <Portal>
            <AboveKeyboard
                style={[styles.screen, { paddingTop: insets.top }, !isShown && styles.hidden]}
            >
                <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
                <View
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    style={[styles.sheet, tall && styles.tall, { paddingBottom: insets.bottom }]}
                >
                    <View style={styles.heading}>
                        <Type variant="title" role="heading" lines={2} style={styles.title}>
                            {title}
                        </Type>
                        <RoundButton icon="close" label="Close" onPress={onClose} />
                    </View>
                    {tall ? (
                        content
                    ) : (
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={flush ? styles.flush : styles.padded}
                        >
                            {content}
                        </ScrollView>
                    )}
                </View>
            </AboveKeyboard>
        </Portal>
    );
};

const styles = StyleSheet.create({
    screen: { justifyContent: 'flex-end' },
    hidden: { display: 'none' },
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    sheet: {
        maxHeight: '88%',
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
        backgroundColor: colors.card,
    },
    tall: { height: '88%' },
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        padding: space.gap,
        paddingLeft: space.page,
    },
    title: { flex: 1 },
    padded: { padding: space.page, paddingTop: 0, gap: 14 },
    flush: { paddingBottom: 8 },
});

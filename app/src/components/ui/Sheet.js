import { useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { takeBackButton } from '../../platform/backButton.js';
import { colors, space } from '../../theme/index.js';
import { RoundButton } from '../common/RoundButton.js';
import { Type } from '../common/Type.js';

/**
 * A bottom sheet, open for as long as it is rendered. Its content scrolls, with padding unless it
 * is `flush`. A `tall` one fills most of the screen, and leaves scrolling to a list inside it.
 */
export const Sheet = ({ title, onClose, flush, tall, children }) => {
    const insets = useSafeAreaInsets();
    useEffect(() => takeBackButton(onClose), [onClose]);

    return (
        <Portal>
            <KeyboardAvoidingView behavior="padding" style={styles.screen}>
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
                        children
                    ) : (
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={flush ? styles.flush : styles.padded}
                        >
                            {children}
                        </ScrollView>
                    )}
                </View>
            </KeyboardAvoidingView>
        </Portal>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, justifyContent: 'flex-end' },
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

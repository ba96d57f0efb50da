import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radius, shadows, space, tones } from '../../theme/index.js';
import { ActionButton } from '../common/ActionButton.js';
import { Type } from '../common/Type.js';

function show(tone, text, action) {
    const visibilityTime = action || tone === 'error' ? 6000 : 2500;
    // Otherwise the last toast's timer runs until the next render, and may hide this one unseen.
    Toast.hide();
    Toast.show({ type: 'note', text1: text, props: { tone, action }, visibilityTime });
}

/** Brief feedback at the top. `action` is an optional `{title, onPress}`, such as Undo. */
export const toast = {
    success: (text, action) => show('success', text, action),
    info: (text, action) => show('primary', text, action),
    error: (error, action) => show('error', error.message ?? error, action),
};

export async function showingFailure(work) {
    try {
        await work();
    } catch (error) {
        toast.error(error);
    }
}

const Note = ({ text1, isVisible, hide, props: { tone, action } }) => {
    function act() {
        hide();
        return showingFailure(action.onPress);
    }
    if (!isVisible) return null;
    return (
        <View role="alert" style={[styles.note, { borderLeftColor: tones[tone].tint }]}>
            <Type style={styles.text}>{text1}</Type>
            {action && <ActionButton kind="text" title={action.title} onPress={act} />}
        </View>
    );
};

const LOOKS = { note: (props) => <Note {...props} /> };
const AT_ONCE = { type: 'timing', duration: 0 };

// It appears below the header. Sliding in, it would take taps meant for the header's buttons.
export const ToastHost = () => (
    <Toast
        type="note"
        config={LOOKS}
        topOffset={useSafeAreaInsets().top + 72}
        animationConfig={AT_ONCE}
    />
);

const styles = StyleSheet.create({
    note: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'stretch',
        marginHorizontal: space.page,
        paddingLeft: 14,
        borderLeftWidth: 5,
        borderRadius: radius.field,
        backgroundColor: colors.card,
        ...shadows.raised,
    },
    text: { flex: 1, paddingVertical: 14, paddingRight: 8 },
});

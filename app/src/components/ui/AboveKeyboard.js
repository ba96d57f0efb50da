import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills the window, less the keyboard. Its content is to leave room for the home bar, which the
 * keyboard then covers.
 */
export const AboveKeyboard = ({ style, children }) => (
    <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-useSafeAreaInsets().bottom}
        style={[styles.fill, style]}
    >
        {children}
    </KeyboardAvoidingView>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme/index.js';
import { NotSentBanner, OfflineBanner } from './ConnectionBanner.js';
import { PageHeader } from './PageHeader.js';

/** A padded column that scrolls, and keeps the field being typed in above the keyboard. */
export const ScrollingColumn = ({ style, ...props }) => (
    <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, style]}
        {...props}
    />
);

/**
 * Every signed-in screen: safe areas, header and connection state. It takes the `PageHeader`'s
 * `title`, `subtitle`, `actions` (each `{icon, label, onPress}`) and `onBack`. With `scroll`, the
 * children are in a `ScrollingColumn`.
 */
export const Page = ({ scroll, children, ...header }) => {
    const insets = useSafeAreaInsets();
    const isTab = useContext(BottomTabBarHeightContext) !== undefined;

    return (
        <View
            style={[
                styles.page,
                { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom },
            ]}
        >
            <PageHeader isTab={isTab} {...header} />
            <OfflineBanner />
            {isTab && <NotSentBanner />}
            <View style={styles.body}>
                {scroll ? <ScrollingColumn>{children}</ScrollingColumn> : children}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.card },
    body: { flex: 1, backgroundColor: colors.page },
    column: { padding: space.page, paddingBottom: 32, gap: 14 },
});

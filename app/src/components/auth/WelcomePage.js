import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';
import { Type } from '../common/Type.js';
import { ScrollingColumn } from '../ui/Page.js';

/** The frame of the screens that come before signing in. */
export const WelcomePage = ({ title, text, children }) => (
    <SafeAreaView style={styles.page}>
        <ScrollingColumn style={styles.column}>
            <View style={styles.top}>
                <View style={styles.mark}>
                    <Icon name="message-check" size={38} color={colors.onPrimary} />
                </View>
                <Type variant="display" role="heading" center>
                    {title}
                </Type>
                <Type variant="reading" muted center>
                    {text}
                </Type>
            </View>
            {children}
        </ScrollingColumn>
    </SafeAreaView>
);

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    column: { flexGrow: 1, justifyContent: 'center' },
    top: { alignItems: 'center', gap: 6, marginBottom: 10 },
    mark: {
        width: 72,
        height: 72,
        marginBottom: 10,
        borderRadius: 20,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.primary,
    },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useOnline, useWorkspace } from '../../hooks/useWorkspace.js';
import { tones, TOUCH_SIZE } from '../../theme/index.js';
import { counted } from '../../utils/wording.js';
import { Icon } from '../common/Icon.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';

const Line = ({ icon, tone, text }) => (
    <>
        <Icon name={icon} size={15} color={tones[tone].text} />
        <Type variant="caption" color={tones[tone].text}>
            {text}
        </Type>
    </>
);

export const OfflineBanner = () =>
    !useOnline() && (
        <View role="status" style={[styles.banner, styles.offline]}>
            <Line
                icon="cloud-off-outline"
                tone="warning"
                text="No connection. Showing what is saved."
            />
        </View>
    );

/** A refused write may belong to a screen that its author never opens again. */
export const NotSentBanner = () => {
    const navigation = useNavigation();
    const count = useStore(
        useWorkspace().outbox,
        ({ items }) => items.filter((item) => item.failure).length,
    );
    return (
        count > 0 && (
            <Touch
                onPress={() => navigation.navigate('Outbox')}
                style={[styles.banner, styles.refused]}
            >
                <Line
                    icon="alert-circle"
                    tone="error"
                    text={`${counted(count, 'item')} could not be sent. Review`}
                />
            </Touch>
        )
    );
};

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        padding: 5,
    },
    offline: { backgroundColor: tones.warning.fill },
    refused: { minHeight: TOUCH_SIZE, backgroundColor: tones.error.fill },
});

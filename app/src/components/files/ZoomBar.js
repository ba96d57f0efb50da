import { StyleSheet, View } from 'react-native';
import { colors, shadows, space } from '../../theme/index.js';
import { RoundButton } from '../common/RoundButton.js';

const STEP = 1.5;

/** Zoom for those who cannot pinch. `onZoom(factor)`; `children` go between the buttons. */
export const ZoomBar = ({ onZoom, children }) => (
    <View style={styles.bar}>
        <RoundButton kind="plain" icon="minus" label="Zoom out" onPress={() => onZoom(1 / STEP)} />
        {children}
        <RoundButton kind="plain" icon="plus" label="Zoom in" onPress={() => onZoom(STEP)} />
    </View>
);

const styles = StyleSheet.create({
    bar: {
        position: 'absolute',
        bottom: space.page,
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: 22,
        backgroundColor: colors.card,
        ...shadows.raised,
    },
});

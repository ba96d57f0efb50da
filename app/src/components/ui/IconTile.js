import { StyleSheet, View } from 'react-native';
import { tones, washOf } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';

/** The app's motif: a coloured icon in a rounded square of the same colour. */
export const IconTile = ({ icon, tone = 'primary', size = 42 }) => {
    const { tint } = tones[tone];
    const shape = { width: size, height: size, borderRadius: size / 4.2 };
    return (
        <View style={[styles.tile, shape, { backgroundColor: washOf(tint) }]}>
            <Icon name={icon} size={Math.round(size / 2)} color={tint} />
        </View>
    );
};

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

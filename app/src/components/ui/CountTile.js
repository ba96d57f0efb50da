import { StyleSheet, View } from 'react-native';
import { colors, radius, tones, washOf } from '../../theme/index.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { IconTile } from './IconTile.js';

/** A tinted number, for a row of several. */
export const CountTile = ({ icon, tone, count, label, onPress }) => {
    const style = [styles.tile, { backgroundColor: washOf(tones[tone].tint) }];
    const content = (
        <>
            <IconTile icon={icon} tone={tone} size={36} />
            <Type variant="headline" lines={1} style={styles.count}>
                {count}
            </Type>
            <Type variant="caption" color={colors.textSoft} center>
                {label}
            </Type>
        </>
    );
    return onPress ? (
        <Touch label={`${label}: ${count}`} onPress={onPress} style={style}>
            {content}
        </Touch>
    ) : (
        <View accessible role="group" aria-label={`${label}: ${count}`} style={style}>
            {content}
        </View>
    );
};

const styles = StyleSheet.create({
    tile: {
        flex: 1,
        alignSelf: 'stretch',
        alignItems: 'center',
        paddingVertical: 10,
        paddingHorizontal: 2,
        borderRadius: radius.field,
    },
    count: { marginTop: 4 },
});

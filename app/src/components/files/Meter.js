import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/index.js';

export const Meter = ({ label, done, total }) => {
    const percent = total ? Math.min(100, Math.round((done / total) * 100)) : 0;
    return (
        <View
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
    );
};

const styles = StyleSheet.create({
    track: {
        alignSelf: 'stretch',
        height: 6,
        marginVertical: 3,
        borderRadius: 3,
        overflow: 'hidden',
        backgroundColor: colors.border,
    },
    done: { height: 6, borderRadius: 3, backgroundColor: colors.primaryBright },
});

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../theme/index.js';
import { Type } from '../common/Type.js';

const TALLEST_BAR = 120;

/** A bar for each of `days`, which are `{date, count}`. */
export const CompletedChart = ({ days }) => {
    const most = Math.max(1, ...days.map(({ count }) => count));

    return (
        <View style={styles.chart}>
            {days.map(({ date, count }) => (
                <View
                    key={date}
                    accessible
                    role="img"
                    aria-label={`${format(parseISO(date), 'EEEE')}: ${count} completed`}
                    style={styles.day}
                >
                    <Type variant="label" muted={!count}>
                        {count}
                    </Type>
                    <View
                        style={[
                            styles.bar,
                            count > 0 && styles.filled,
                            { height: (count / most) * TALLEST_BAR },
                        ]}
                    />
                    <Type variant="caption" muted>
                        {format(parseISO(date), 'EEE')}
                    </Type>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    chart: { flexDirection: 'row', alignItems: 'flex-end', padding: 16, minHeight: 196 },
    day: { flex: 1, alignItems: 'center', gap: 4 },
    bar: { width: '60%', minHeight: 4, borderRadius: 6, backgroundColor: colors.border },
    filled: { backgroundColor: tones.success.tint },
});

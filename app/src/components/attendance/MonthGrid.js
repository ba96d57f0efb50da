import { StyleSheet, View } from 'react-native';
import { datesOfMonth, weekdayOf } from '../../../../domain/companyTime.js';
import { colors, radius, tones, TOUCH_SIZE } from '../../theme/index.js';
import { WEEKDAYS } from '../../utils/companyDates.js';
import { Icon } from '../common/Icon.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { Line } from '../ui/Line.js';
import { DAY_LOOKS, longDate, OUTSIDE_FLAG } from './looks.js';

const Dot = ({ tone }) => <View style={[styles.dot, { backgroundColor: tones[tone]?.tint }]} />;

const Flag = () => <Icon name="flag" size={11} color={colors.danger} />;

const Day = ({ date, state, flagged, isToday, chosen, onPress }) => {
    const look = DAY_LOOKS[state];
    const tone = tones[look?.tone];
    const label = [longDate(date), look?.text, flagged && OUTSIDE_FLAG.text].filter(Boolean);

    return (
        <Touch label={label.join(', ')} onPress={onPress} style={styles.cell}>
            <View style={[styles.day, { backgroundColor: tone?.fill }, chosen && styles.chosen]}>
                <Type
                    variant={isToday ? 'rowTitle' : 'body'}
                    color={tone?.text ?? (isToday ? colors.primary : colors.textSoft)}
                    maxFontSizeMultiplier={1.4}
                >
                    {Number(date.slice(8))}
                </Type>
                <View style={styles.mark}>{flagged ? <Flag /> : <Dot tone={look?.tone} />}</View>
            </View>
        </Touch>
    );
};

/** A month in weeks from Monday. `describe(date)` gives a day's `{state, flagged}`. */
export const MonthGrid = ({ month, today, chosen, describe, onChoose }) => {
    const dates = datesOfMonth(month);

    return (
        <>
            <View style={styles.grid}>
                {WEEKDAYS.map((name) => (
                    <Type key={name} variant="caption" muted center style={styles.weekday}>
                        {name.slice(0, 3)}
                    </Type>
                ))}
                {WEEKDAYS.slice(0, weekdayOf(dates[0]) - 1).map((name) => (
                    <View key={name} style={styles.cell} />
                ))}
                {dates.map((date) => (
                    <Day
                        key={date}
                        date={date}
                        {...describe(date)}
                        isToday={date === today}
                        chosen={date === chosen}
                        onPress={() => onChoose(date)}
                    />
                ))}
            </View>
            <Line wrap gap={4} style={styles.legend}>
                {Object.values(DAY_LOOKS).map(({ text, tone }) => (
                    <Line key={text} gap={4} style={styles.key}>
                        <Dot tone={tone} />
                        <Type variant="caption" muted>
                            {text}
                        </Type>
                    </Line>
                ))}
                <Line gap={2} style={styles.key}>
                    <Flag />
                    <Type variant="caption" muted>
                        {OUTSIDE_FLAG.text}
                    </Type>
                </Line>
            </Line>
        </>
    );
};

const SEVENTH = '14.28%';

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8 },
    weekday: { width: SEVENTH, paddingBottom: 4 },
    cell: { width: SEVENTH, minHeight: TOUCH_SIZE, padding: 2 },
    day: {
        alignItems: 'center',
        paddingTop: 5,
        borderRadius: radius.tile,
        borderWidth: 2,
        borderColor: colors.transparent,
    },
    chosen: { borderColor: colors.primary },
    mark: { height: 12, justifyContent: 'center' },
    dot: { width: 6, height: 6, borderRadius: 3 },
    legend: { justifyContent: 'center' },
    key: { paddingHorizontal: 4 },
});

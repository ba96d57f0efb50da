import { StyleSheet } from 'react-native';
import { colors, radius, TOUCH_SIZE } from '../../theme/index.js';
import { WEEKDAYS } from '../../utils/companyDates.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { Line } from '../ui/Line.js';

/** Any of the seven days. `days` count from 1 for Monday, and Sunday is `sunday`. */
export const WeekdayChoice = ({ label, days, sunday = 7, onChange }) => {
    function renderDay(name, index) {
        const day = index < 6 ? index + 1 : sunday;
        const checked = days.includes(day);
        const others = days.filter((other) => other !== day);
        return (
            <Touch
                key={name}
                role="checkbox"
                label={name}
                aria-checked={checked}
                onPress={() => onChange(checked ? others : [...others, day].sort())}
                style={[styles.day, checked && styles.checked]}
            >
                <Type variant="label" color={checked ? colors.onPrimary : colors.textSoft}>
                    {name.slice(0, 3)}
                </Type>
            </Touch>
        );
    }

    return (
        <Line wrap gap={3} role="group" aria-label={label}>
            {WEEKDAYS.map(renderDay)}
        </Line>
    );
};

const styles = StyleSheet.create({
    day: {
        minWidth: TOUCH_SIZE,
        minHeight: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.tile,
        backgroundColor: colors.divider,
    },
    checked: { backgroundColor: colors.primary },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, TOUCH_SIZE } from '../../theme/index.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { Group } from '../ui/Group.js';
import { Row, SwitchRow } from '../ui/Row.js';
import { QuietHoursSheet } from './QuietHoursSheet.js';

const NIGHT = { from: '22:00', to: '07:00' };
const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const WEEK = [1, 2, 3, 4, 5, 6, 0];

const DayChoice = ({ days, onChange }) => (
    <View role="group" aria-label="Quiet all day on" style={styles.days}>
        {WEEK.map((day) => {
            const chosen = days.includes(day);
            return (
                <Touch
                    key={day}
                    role="checkbox"
                    label={DAY_NAMES[day]}
                    aria-checked={chosen}
                    onPress={() =>
                        onChange(chosen ? days.filter((other) => other !== day) : [...days, day])
                    }
                    style={[styles.day, chosen && styles.chosen]}
                >
                    <Type variant="label" color={chosen ? colors.onPrimary : colors.textSoft}>
                        {DAY_NAMES[day].slice(0, 3)}
                    </Type>
                </Touch>
            );
        })}
    </View>
);

export const QuietTime = ({ settings: { quietHours, quietDays, timezone }, onChange }) => {
    const [editing, setEditing] = useState(false);
    const here = Intl.DateTimeFormat().resolvedOptions().timeZone;
    const save = (change) => onChange({ ...change, timezone: here });
    const isElsewhere = timezone !== here && Boolean(quietHours || quietDays.length);

    return (
        <Group title="Quiet time">
            <SwitchRow
                icon="weather-night"
                tone="violet"
                title="Quiet hours"
                detail="No notifications or ringing, every day"
                value={Boolean(quietHours)}
                onChange={(on) => save({ quietHours: on ? NIGHT : null })}
            />
            {quietHours && (
                <Row
                    icon="clock-outline"
                    tone="violet"
                    title={`${quietHours.from} to ${quietHours.to}`}
                    detail={
                        quietHours.to < quietHours.from ? 'Ends the next day' : 'Ends the same day'
                    }
                    chevron
                    onPress={() => setEditing(true)}
                />
            )}
            {isElsewhere && (
                <Row
                    icon="earth"
                    tone="warning"
                    title={`Set in ${timezone}`}
                    detail={`Tap to follow this device, in ${here}`}
                    onPress={() => save({})}
                />
            )}
            <View style={styles.wholeDays}>
                <Type variant="rowTitle">Quiet all day on</Type>
                <DayChoice days={quietDays} onChange={(days) => save({ quietDays: days })} />
            </View>
            {editing && (
                <QuietHoursSheet
                    hours={quietHours ?? NIGHT}
                    onSave={(hours) => save({ quietHours: hours })}
                    onClose={() => setEditing(false)}
                />
            )}
        </Group>
    );
};

const styles = StyleSheet.create({
    wholeDays: { padding: 14, gap: 10 },
    days: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
    day: {
        minWidth: TOUCH_SIZE,
        minHeight: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: TOUCH_SIZE / 2,
        backgroundColor: colors.divider,
    },
    chosen: { backgroundColor: colors.primary },
});

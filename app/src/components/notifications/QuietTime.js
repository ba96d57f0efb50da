import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Type } from '../common/Type.js';
import { WeekdayChoice } from '../company/WeekdayChoice.js';
import { Group } from '../ui/Group.js';
import { Row, SwitchRow } from '../ui/Row.js';
import { QuietHoursSheet } from './QuietHoursSheet.js';

const NIGHT = { from: '22:00', to: '07:00' };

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
                <WeekdayChoice
                    label="Quiet all day on"
                    sunday={0}
                    days={quietDays}
                    onChange={(days) => save({ quietDays: days })}
                />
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

const styles = StyleSheet.create({ wholeDays: { padding: 14, gap: 10 } });

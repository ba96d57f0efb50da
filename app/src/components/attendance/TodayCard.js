import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { hoursWorked } from '../../../../domain/attendance.js';
import { useToday } from '../../hooks/useAttendance.js';
import { useCompanyClock } from '../../hooks/useCompany.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { SELFIE } from '../../stores/work/attendance.js';
import { TOUCH_SIZE } from '../../theme/index.js';
import { dotted } from '../../utils/wording.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { TransferRow } from '../files/TransferRow.js';
import { StatusBadge } from '../ui/Badges.js';
import { Card } from '../ui/Card.js';
import { Line } from '../ui/Line.js';
import { DAY_LOOKS, hoursText, longDate, placeOf } from './looks.js';
import { PunchButton } from './PunchButton.js';

function describe(record, clock) {
    if (!record) return { text: 'Not checked in', tone: 'neutral' };
    if (!record.checkInAt) return DAY_LOOKS.on_leave;
    if (record.checkOutAt) {
        const text = `Checked out ${clock.timeOf(record.checkOutAt)}`;
        return { text, tone: 'primary', note: hoursText(hoursWorked(record)) };
    }
    const day = record.date < clock.today ? ' yesterday' : '';
    const text = `Checked in${day} ${clock.timeOf(record.checkInAt)}`;
    return { text, tone: 'success', note: placeOf(record, 'checkIn') };
}

/** Today's date, a `title`, and the person's attendance with its button. */
export const TodayCard = ({ title, onPress }) => {
    const clock = useCompanyClock();
    const { record, punches } = useToday();
    const { note, ...badge } = describe(record, clock);
    const [main, other] = punches;
    const failedSelfie = useStore(useWorkspace().transfers, ({ items }) =>
        items.find(({ tag, status }) => tag === SELFIE && status === 'failed'),
    );
    const Heading = onPress ? Touch : View;

    return (
        <Card style={styles.card}>
            <Heading onPress={onPress} style={styles.heading}>
                <Type variant="detail" muted>
                    {longDate(clock.today)}
                </Type>
                <Type variant="headline" lines={2}>
                    {title}
                </Type>
            </Heading>
            <Line>
                <Line wrap gap={6} style={styles.state}>
                    <StatusBadge {...badge} />
                    <Type variant="detail" muted lines={2}>
                        {dotted(note, record?.sending && 'sending')}
                    </Type>
                </Line>
                {main && <PunchButton name={main} />}
            </Line>
            {other && <PunchButton name={other} kind="soft" />}
            {failedSelfie && <TransferRow item={failedSelfie} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { padding: 18, gap: 8 },
    heading: { minHeight: TOUCH_SIZE, gap: 2 },
    state: { flex: 1 },
});

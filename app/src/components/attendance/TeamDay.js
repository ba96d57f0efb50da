import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { dayState, PUNCHES } from '../../../../domain/attendance.js';
import { shiftDate } from '../../../../domain/companyTime.js';
import { useCompany, useCompanyClock } from '../../hooks/useCompany.js';
import { usePagedList } from '../../hooks/usePagedList.js';
import { usePerson } from '../../hooks/usePeople.js';
import { radius } from '../../theme/index.js';
import { dotted } from '../../utils/wording.js';
import { Type } from '../common/Type.js';
import { StoredImage } from '../files/StoredImage.js';
import { PersonRow } from '../people/PeopleList.js';
import { StatusBadge } from '../ui/Badges.js';
import { Card } from '../ui/Card.js';
import { Line } from '../ui/Line.js';
import { RecordList } from '../ui/RecordList.js';
import { DAY_LOOKS, hoursText, longDate, OFFLINE_FLAG, OUTSIDE_FLAG } from './looks.js';
import { Stepper } from './Stepper.js';

const NO_TEAM = {
    icon: 'account-multiple-outline',
    title: 'Nobody reports to you',
    text: 'An admin sets managers in the Directory.',
};

const Member = ({ id, record, date, clock }) => {
    const navigation = useNavigation();
    const person = usePerson(id);
    const { workingDays } = useCompany();
    const issuedOn = person ? clock.dateOf(person.createdAt) : clock.today;
    const state = dayState(record, date, { today: clock.today, workingDays, issuedOn });
    const times = PUNCHES.map((name) => record?.[`${name}At`]).filter(Boolean);

    const detail = (
        <>
            <Type variant="detail" muted>
                {dotted(
                    times.map(clock.timeOf).join(' – ') || 'No check-in',
                    record?.checkOutAt && hoursText(record.hours),
                )}
            </Type>
            <Line wrap gap={4}>
                {state && <StatusBadge {...DAY_LOOKS[state]} />}
                {record?.outsideSite && <StatusBadge {...OUTSIDE_FLAG} />}
                {record?.recordedOffline && <StatusBadge {...OFFLINE_FLAG} />}
            </Line>
        </>
    );
    const fileId = record?.checkInPhotoId;

    return (
        <PersonRow
            person={person}
            detail={detail}
            trailing={fileId && <StoredImage fileId={fileId} style={styles.selfie} />}
            chevron
            onPress={() => navigation.navigate('ColleagueAttendance', { id, date })}
        />
    );
};

/** Everyone below the signed-in manager, on one day. */
export const TeamDay = () => {
    const clock = useCompanyClock();
    const [date, setDate] = useState(clock.today);
    const step = (days) => setDate(shiftDate(date, days));

    return (
        <RecordList
            {...usePagedList('/attendance/team', { date })}
            header={
                <Card style={styles.stepper}>
                    <Stepper title={longDate(date)} unit="day" onStep={step} />
                </Card>
            }
            placeholder={NO_TEAM}
            renderItem={(member) => <Member {...member} date={date} clock={clock} />}
        />
    );
};

const styles = StyleSheet.create({
    stepper: { padding: 8 },
    selfie: { width: 42, height: 42, borderRadius: radius.tile },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { arrivedLate, hoursWorked, PUNCHES } from '../../../../domain/attendance.js';
import { PUNCH_TITLES } from '../../stores/work/attendance.js';
import { colors, radius } from '../../theme/index.js';
import { companyDayAndTime } from '../../utils/companyDates.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { StoredImage } from '../files/StoredImage.js';
import { StatusBadge } from '../ui/Badges.js';
import { Card } from '../ui/Card.js';
import { Fact } from '../ui/Fact.js';
import { IconTile } from '../ui/IconTile.js';
import { Fill, Line } from '../ui/Line.js';
import { DAY_LOOKS, hoursText, longDate, OFFLINE_FLAG, OUTSIDE_FLAG, placeOf } from './looks.js';

const SELFIE_SIZE = 64;

const Selfie = ({ fileId, transferId, label }) => {
    const navigation = useNavigation();
    if (transferId) return <StoredImage transferId={transferId} style={styles.selfie} />;
    if (!fileId) return <IconTile icon="camera-off-outline" tone="neutral" size={SELFIE_SIZE} />;
    return (
        <Touch
            label={label}
            onPress={() => navigation.navigate('FileViewer', { id: fileId })}
            style={styles.selfie}
        >
            <StoredImage fileId={fileId} style={styles.selfie} />
        </Touch>
    );
};

const Punch = ({ record, name, clock }) => {
    const field = (suffix) => record[name + suffix];
    const title = PUNCH_TITLES[name];
    const isNextDay = clock.dateOf(field('At')) > record.date;
    const wasOffline = arrivedLate(record, name);

    return (
        <View style={styles.punch}>
            <Selfie
                fileId={field('PhotoId')}
                transferId={field('TransferId')}
                label={`${title} selfie`}
            />
            <Fill style={styles.facts}>
                <Type variant="rowTitle">
                    {`${title} ${clock.timeOf(field('At'))}${isNextDay ? ', next day' : ''}`}
                </Type>
                <Type variant="detail" muted>
                    {placeOf(record, name)}
                </Type>
                {field('Outside') && field('Lat') != null && (
                    <Type variant="detail" muted selectable>
                        {`${field('Lat').toFixed(5)}, ${field('Lng').toFixed(5)}`}
                    </Type>
                )}
                {wasOffline && (
                    <Type variant="detail" muted>
                        {`Reached the server: ${companyDayAndTime(clock, field('ReceivedAt'))}`}
                    </Type>
                )}
                <Line wrap gap={6}>
                    {field('Outside') && <StatusBadge {...OUTSIDE_FLAG} />}
                    {wasOffline && <StatusBadge {...OFFLINE_FLAG} />}
                </Line>
            </Fill>
        </View>
    );
};

export const DayDetails = ({ date, state, record, clock }) => {
    const made = PUNCHES.filter((name) => record?.[`${name}At`]);

    return (
        <Card>
            <Line>
                <Fill>
                    <Type variant="section">{longDate(date)}</Type>
                </Fill>
                {state && <StatusBadge {...DAY_LOOKS[state]} />}
            </Line>
            {made.map((name) => (
                <Punch key={name} record={record} name={name} clock={clock} />
            ))}
            {!made.length && <Type muted>No check-in on this day.</Type>}
            <Fact label="Hours" value={record?.checkOutAt && hoursText(hoursWorked(record))} />
        </Card>
    );
};

const styles = StyleSheet.create({
    punch: { flexDirection: 'row', gap: 12 },
    facts: { gap: 3 },
    selfie: {
        width: SELFIE_SIZE,
        height: SELFIE_SIZE,
        borderRadius: radius.field,
        backgroundColor: colors.divider,
    },
});

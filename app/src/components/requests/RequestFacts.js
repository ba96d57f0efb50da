import { StyleSheet, View } from 'react-native';
import { usePerson } from '../../hooks/usePeople.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors } from '../../theme/index.js';
import { dayName } from '../../utils/dates.js';
import { dotted, nameOf } from '../../utils/wording.js';
import { Type } from '../common/Type.js';
import { StatusBadge } from '../ui/Badges.js';
import { Fact } from '../ui/Fact.js';
import { IconTile } from '../ui/IconTile.js';
import { Fill, Line } from '../ui/Line.js';
import { amountText, datesText, REQUEST_STATUS_LOOKS, REQUEST_TYPE_LOOKS } from './looks.js';

/** Who asks for what. A `brief` one cuts the name and the reason short. */
export const RequestFacts = ({ request, brief }) => {
    const { label, ...tile } = REQUEST_TYPE_LOOKS[request.type];
    const requester = usePerson(request.requesterId);
    const isOwn = request.requesterId === useWorkspace().userId;

    return (
        <View style={styles.facts}>
            <Line gap={12}>
                <IconTile {...tile} />
                <Fill>
                    <Type variant="rowTitle" lines={brief ? 1 : undefined}>
                        {isOwn ? label : nameOf(requester)}
                    </Type>
                    <Type variant="detail" muted>
                        {dotted(!isOwn && label, dayName(request.submittedAt ?? request.updatedAt))}
                    </Type>
                </Fill>
                <StatusBadge {...REQUEST_STATUS_LOOKS[request.status]} />
            </Line>
            <Fact label="Dates" value={datesText(request)} />
            <Fact label="Amount" value={request.amount && amountText(request.amount)} />
            {request.reason ? (
                <Type variant="reading" color={colors.textSoft} lines={brief ? 2 : undefined}>
                    {request.reason}
                </Type>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({ facts: { gap: 10 } });

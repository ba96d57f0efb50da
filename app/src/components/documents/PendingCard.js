import { useNavigation } from '@react-navigation/native';
import { usePendingUploads } from '../../hooks/usePendingUploads.js';
import { counted } from '../../utils/wording.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';
import { PendingRow } from './PendingRow.js';

const ROWS_SHOWN = 3;

/** The first uploads that are bound for a location, and a way to all the others. */
export const PendingCard = ({ location, onRetry }) => {
    const navigation = useNavigation();
    const all = usePendingUploads();
    if (!all.length) return null;

    const shown = all.filter((entry) => entry.location === location).slice(0, ROWS_SHOWN);
    const rest = all.filter((entry) => !shown.includes(entry));
    const refused = rest.filter(({ failure }) => failure).length;

    return (
        <Card flush>
            {shown.map((entry) => (
                <PendingRow key={entry.id} entry={entry} onRetry={onRetry} />
            ))}
            {rest.length > 0 && (
                <Row
                    chevron
                    icon="tray-arrow-up"
                    tone={refused ? 'error' : 'blue'}
                    title={counted(rest.length, shown.length ? 'more upload' : 'upload')}
                    detail={refused ? `${refused} could not be sent` : 'On the way'}
                    onPress={() => navigation.navigate('Uploads')}
                />
            )}
        </Card>
    );
};

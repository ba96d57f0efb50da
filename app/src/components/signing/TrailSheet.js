import { StyleSheet, View } from 'react-native';
import { usePeopleById } from '../../hooks/usePeople.js';
import { codeFontFamily, tones } from '../../theme/index.js';
import { dayAndTime } from '../../utils/dates.js';
import { dotted, nameOf } from '../../utils/wording.js';
import { Type } from '../common/Type.js';
import { Sheet } from '../ui/Sheet.js';
import { describeStep } from './wording.js';

export const TrailSheet = ({ flow, onClose }) => {
    const people = usePeopleById();
    const stillToSign =
        flow.status === 'in_progress' ? flow.signerIds.slice(flow.currentIndex) : [];

    return (
        <Sheet title="Signing trail" onClose={onClose}>
            {flow.events.map((step, index) => (
                <View key={index} style={styles.step}>
                    <Type variant="rowTitle">{describeStep(step, people)}</Type>
                    <Type variant="detail">{dotted(dayAndTime(step.at), step.reason)}</Type>
                    {step.passwordResetAt && (
                        <Type variant="detail" color={tones.warning.text}>
                            Their password was reset shortly before:{' '}
                            {dayAndTime(step.passwordResetAt)}
                        </Type>
                    )}
                    <Type variant="caption" muted selectable style={styles.hash}>
                        SHA-256 {step.sha256}
                    </Type>
                </View>
            ))}
            {stillToSign.length > 0 && (
                <Type muted>
                    Still to sign: {stillToSign.map((id) => nameOf(people[id])).join(', then ')}
                </Type>
            )}
        </Sheet>
    );
};

const styles = StyleSheet.create({
    step: { gap: 2, paddingLeft: 12, borderLeftWidth: 3, borderLeftColor: tones.primary.tint },
    hash: { fontFamily: codeFontFamily },
});

import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { offline } from '../../../../domain/errors.js';
import { FILE_CHANGED, isTurnOf, whyCannotSign } from '../../../../domain/signing.js';
import { usePeopleById } from '../../hooks/usePeople.js';
import { useSheet } from '../../hooks/useSheet.js';
import { useOnline, useWorkspace } from '../../hooks/useWorkspace.js';
import { colors, space } from '../../theme/index.js';
import { dotted, nameOf } from '../../utils/wording.js';
import { ActionButton } from '../common/ActionButton.js';
import { Line } from '../ui/Line.js';
import { Notice } from '../ui/Notice.js';
import { EndingSheet } from './EndingSheet.js';
import { SignSheet } from './SignSheet.js';
import { describeStep } from './wording.js';

function noticeFor(flow, { userId, people, online, placement }) {
    const lastStep = flow.events[flow.events.length - 1];
    if (flow.status === 'completed') return { tone: 'success', text: 'Everyone has signed' };
    if (flow.status === 'declined')
        return { tone: 'error', text: dotted(describeStep(lastStep, people), lastStep.reason) };
    if (flow.fileChanged) return { tone: 'error', text: FILE_CHANGED };

    const place = flow.signerIds.indexOf(userId);
    const waiting = `Waiting for ${nameOf(people[flow.signerIds[flow.currentIndex]])}`;
    if (place < 0) return { text: waiting };
    if (place < flow.currentIndex) return { tone: 'success', text: `You have signed. ${waiting}` };
    const obstacle = online ? whyCannotSign(flow, userId) : offline().message;
    return obstacle
        ? { tone: 'warning', text: obstacle }
        : { text: `You sign on page ${placement.page}. Tap a page to move your signature.` };
}

/** The foot of the Sign screen: where the flow stands, and what this person can do about it. */
export const SigningPanel = ({ flow, placement, isShown }) => {
    const navigation = useNavigation();
    const { signing, userId } = useWorkspace();
    const people = usePeopleById();
    const online = useOnline();
    const [sheet, show] = useSheet();
    const isOpen = flow.status === 'in_progress';
    const isStillToSign = isOpen && flow.signerIds.indexOf(userId) >= flow.currentIndex;
    const isMyTurn = isTurnOf(flow, userId);

    const decline = () =>
        show(EndingSheet, {
            title: 'Decline to sign?',
            action: 'Decline to sign',
            onEnd: (reason) => signing.decline(flow.id, reason),
        });
    const cancel = () =>
        show(EndingSheet, {
            title: 'Cancel this request?',
            action: 'Cancel for everyone',
            onEnd: (reason) => signing.cancel(flow.id, reason),
        });

    return (
        <View style={styles.panel}>
            <ScrollView tabIndex={0} style={styles.notice}>
                <Notice {...noticeFor(flow, { userId, people, online, placement })} />
            </ScrollView>
            <Line gap={space.gap}>
                {isOpen && flow.starterId === userId ? (
                    <ActionButton
                        kind="outline"
                        title="Cancel request"
                        onPress={cancel}
                        style={styles.button}
                    />
                ) : (
                    isMyTurn && (
                        <ActionButton
                            kind="outline"
                            title="Decline"
                            onPress={decline}
                            style={styles.button}
                        />
                    )
                )}
                {isStillToSign && (
                    <ActionButton
                        title="Sign"
                        icon="draw"
                        disabled={!online || !isShown || Boolean(whyCannotSign(flow, userId))}
                        onPress={() => show(SignSheet, { flow, placement })}
                        style={styles.button}
                    />
                )}
                {flow.signedFileId && (
                    <ActionButton
                        title="Open the signed copy"
                        onPress={() => navigation.navigate('FileViewer', { id: flow.signedFileId })}
                        style={styles.button}
                    />
                )}
            </Line>
            {sheet}
        </View>
    );
};

const styles = StyleSheet.create({
    panel: {
        gap: 10,
        padding: space.gap,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.card,
    },
    // A long reason for declining must leave room for the document.
    notice: { maxHeight: 132 },
    button: { flexGrow: 1 },
});

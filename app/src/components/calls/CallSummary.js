import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { describeCall, isLive } from '../../../../domain/calls.js';
import { titleOf } from '../../../../domain/chatText.js';
import { useCalls } from '../../hooks/useCallAction.js';
import { usePeopleById } from '../../hooks/usePeople.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors } from '../../theme/index.js';
import { dotted, nameOf } from '../../utils/wording.js';
import { Icon } from '../common/Icon.js';
import { Type } from '../common/Type.js';
import { Avatar, PersonAvatar } from '../ui/Avatar.js';
import { Group } from '../ui/Group.js';
import { Row } from '../ui/Row.js';
import { CallTimer } from './CallTimer.js';

const SHORT_SCREEN = 700;

/** What to say in place of the timer, if anything. */
function statusOf({ call, own, isRinging, isGroup, caller }) {
    if (!isLive(call)) return describeCall(call);
    if (isRinging) return isGroup ? `${nameOf(caller)} is calling` : 'Incoming call';
    if (!own) return 'Call in progress';
    if (own.status === 'failed') return 'No audio';
    if (!call.answeredAt) return 'Ringing…';
    return own.status === 'connecting' ? 'Connecting…' : null;
}

/** Who the call is with, how it stands, and who is in it. */
export const CallSummary = ({ call, own }) => {
    const { chat, userId } = useWorkspace();
    const byId = usePeopleById();
    const conversation = useStore(chat, ({ conversations }) => conversations[call.conversationId]);
    const isRinging = useCalls(({ incomingId }) => incomingId === call.id);
    const { id, isGroup, pictureId, peerId = call.startedBy } = conversation ?? {};
    const isShort = useWindowDimensions().height < SHORT_SCREEN;
    const avatarSize = isShort ? 56 : 104;
    const status = statusOf({ call, own, isRinging, isGroup, caller: byId[call.startedBy] });

    return (
        <>
            <View style={[styles.top, !isShort && styles.roomy]}>
                {isGroup ? (
                    <Avatar id={id} imageId={pictureId} icon="account-group" size={avatarSize} />
                ) : (
                    <PersonAvatar person={byId[peerId]} size={avatarSize} />
                )}
                <Type variant="headline" center lines={2} style={styles.title}>
                    {titleOf(conversation ?? { peerId }, byId)}
                </Type>
                {status ? (
                    <Type variant="reading" role="status" muted center>
                        {status}
                    </Type>
                ) : (
                    <CallTimer call={call} variant="reading" muted />
                )}
            </View>
            {isLive(call) && (
                <Group title={`In the call (${call.participantIds.length})`}>
                    {call.participantIds.map((personId) => {
                        const isMuted = call.mutedIds.includes(personId);
                        return (
                            <Row
                                key={personId}
                                leading={<PersonAvatar person={byId[personId]} />}
                                title={nameOf(byId[personId])}
                                detail={dotted(
                                    personId === userId && 'You',
                                    personId === call.startedBy && 'Started the call',
                                    isMuted && 'Muted',
                                )}
                                trailing={
                                    isMuted && (
                                        <Icon name="microphone-off" color={colors.textSecondary} />
                                    )
                                }
                            />
                        );
                    })}
                </Group>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    top: { alignItems: 'center', gap: 4 },
    roomy: { paddingVertical: 24 },
    title: { marginTop: 12, maxWidth: '100%' },
});

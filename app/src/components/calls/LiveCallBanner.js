import { StyleSheet } from 'react-native';
import { useCallAction, useCalls, useLiveCall } from '../../hooks/useCallAction.js';
import { space, tones, TOUCH_SIZE } from '../../theme/index.js';
import { counted } from '../../utils/wording.js';
import { Icon } from '../common/Icon.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';

const INK = tones.success.text;

export const LiveCallBanner = ({ conversationId }) => {
    const call = useLiveCall(conversationId);
    const currentId = useCalls(({ current }) => current?.callId);
    const { onPress } = useCallAction(conversationId);
    if (!call || call.id === currentId) return null;

    return (
        <Touch label="Join call" onPress={onPress} style={styles.banner}>
            <Icon name="phone-in-talk" size={18} color={INK} />
            <Type color={INK} lines={1} style={styles.text}>
                Call in progress · {counted(call.participantIds.length, 'person', 'people')}
            </Type>
            <Type variant="rowTitle" color={INK}>
                Join
            </Type>
        </Touch>
    );
};

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        minHeight: TOUCH_SIZE,
        paddingHorizontal: space.page,
        backgroundColor: tones.success.fill,
    },
    text: { flex: 1 },
});

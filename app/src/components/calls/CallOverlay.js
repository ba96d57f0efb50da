import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { isLive } from '../../../../domain/calls.js';
import { useCalls } from '../../hooks/useCallAction.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors, shadows, tones, TOUCH_SIZE } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { toast } from '../ui/toast.js';

function useCallOnScreen(navigation) {
    const subscribe = useCallback(
        (listener) => navigation.addListener('state', listener),
        [navigation],
    );
    return useSyncExternalStore(subscribe, () => {
        const route = navigation.isReady() ? navigation.getCurrentRoute() : null;
        return route?.name === 'Call' ? route.params.id : null;
    });
}

/** Says that the call which rang or ran here is over, whichever screen is open. */
function useEndNotice(involvedId) {
    const { calls } = useWorkspace();
    useEffect(
        () => () => {
            const call = calls.getState().byId[involvedId];
            if (call && !isLive(call)) toast.info('Call ended');
        },
        [calls, involvedId],
    );
}

/** Opens a call that rings, and offers the way back to one's own call from every other screen. */
export const CallOverlay = () => {
    const navigation = useNavigation();
    const incomingId = useCalls((state) => state.incomingId);
    const currentId = useCalls(({ current }) => current?.callId);
    const onScreenId = useCallOnScreen(navigation);
    useEndNotice(currentId ?? incomingId);

    useEffect(() => {
        if (incomingId && !currentId) navigation.navigate('Call', { id: incomingId });
    }, [navigation, incomingId, currentId]);

    if (!currentId || currentId === onScreenId) return null;
    return (
        <Touch
            label="Return to call"
            onPress={() => navigation.navigate('Call', { id: currentId })}
            style={styles.pill}
        >
            <Icon name="phone-in-talk" size={18} color={colors.onPrimary} />
            <Type variant="label" color={colors.onPrimary}>
                In call
            </Type>
        </Touch>
    );
};

const styles = StyleSheet.create({
    // At the edge, below the search boxes and tabs that screens keep at their top.
    pill: {
        position: 'absolute',
        top: '30%',
        right: 0,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: TOUCH_SIZE,
        paddingHorizontal: 12,
        borderTopLeftRadius: TOUCH_SIZE / 2,
        borderBottomLeftRadius: TOUCH_SIZE / 2,
        backgroundColor: tones.success.text,
        ...shadows.raised,
    },
});

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { CallControls } from '../../components/calls/CallControls.js';
import { CallSummary } from '../../components/calls/CallSummary.js';
import { ActionButton } from '../../components/common/ActionButton.js';
import { Notice } from '../../components/ui/Notice.js';
import { Page, ScrollingColumn } from '../../components/ui/Page.js';
import { NotLoaded } from '../../components/ui/Placeholder.js';
import { useCalls } from '../../hooks/useCallAction.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';

const NO_AUDIO =
    'The audio could not connect. This network may block calls: try another one, or tell your admin.';

/** Leaves the screen once a call that rang or ran here no longer does. */
function useExit(navigation, isInvolved) {
    const isFocused = useIsFocused();
    const wasInvolved = useRef(false);

    useEffect(() => {
        wasInvolved.current ||= isInvolved;
        if (isInvolved || !wasInvolved.current || !isFocused) return;
        navigation.goBack();
    }, [navigation, isInvolved, isFocused]);
}

export const CallScreen = ({ navigation, route }) => {
    const { id } = route.params;
    const { calls } = useWorkspace();
    const call = useCalls(({ byId }) => byId[id]);
    const own = useCalls(({ current }) => (current?.callId === id ? current : null));
    const isInvolved = useCalls((state) =>
        [state.incomingId, state.joiningId, state.current?.callId].includes(id),
    );
    const [failure, setFailure] = useState(null);
    useExit(navigation, isInvolved);

    const load = useCallback(() => calls.load(id).catch(setFailure), [calls, id]);
    const isKnown = Boolean(call);
    useEffect(() => void (isKnown || load()), [isKnown, load]);

    if (!call) {
        return (
            <Page title="Call">
                <NotLoaded failure={failure} onRetry={load} />
            </Page>
        );
    }
    return (
        <Page title="Call">
            {/* So that a keyboard can scroll it, though it holds no button. */}
            <ScrollingColumn tabIndex={0}>
                {own?.status === 'failed' && (
                    <>
                        <Notice tone="error" text={NO_AUDIO} />
                        <ActionButton kind="soft" title="Try again" onPress={calls.retryAudio} />
                    </>
                )}
                <CallSummary call={call} own={own} />
            </ScrollingColumn>
            <CallControls
                call={call}
                own={own}
                onOpenChat={() => navigation.replace('Conversation', { id: call.conversationId })}
            />
        </Page>
    );
};

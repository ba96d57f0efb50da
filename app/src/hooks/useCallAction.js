import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { isLive } from '../../../domain/calls.js';
import { openSettings } from '../components/files/openSettings.js';
import { toast } from '../components/ui/toast.js';
import { MICROPHONE_DENIED } from '../stores/calls/participation.js';
import { useAction } from './useAction.js';
import { useWorkspace } from './useWorkspace.js';

export const useCalls = (selector) => useStore(useWorkspace().calls, selector);

export const useLiveCall = (conversationId) =>
    useCalls(({ byId }) =>
        Object.values(byId).find((call) => call.conversationId === conversationId && isLive(call)),
    );

/** `useAction` for going into a call, where a refused microphone offers the way to the settings. */
const useCallEntry = (enter) =>
    useAction(() =>
        enter().catch((error) => {
            if (error.code !== MICROPHONE_DENIED) throw error;
            toast.error(error, { title: 'Open settings', onPress: openSettings });
        }),
    );

/** A header action that starts a call in the conversation, or goes to the one that is live. */
export function useCallAction(conversationId) {
    const navigation = useNavigation();
    const { calls } = useWorkspace();
    const live = useLiveCall(conversationId);

    const [onPress] = useCallEntry(async () => {
        const isIn = live && calls.getState().current?.callId === live.id;
        const id = isIn
            ? live.id
            : await (live ? calls.join(live.id) : calls.start(conversationId));
        navigation.navigate('Call', { id });
    });
    return { icon: 'phone-outline', label: 'Call', onPress };
}

import { useNavigation } from '@react-navigation/native';
import { useAction } from './useAction.js';
import { useWorkspace } from './useWorkspace.js';

/** A function that opens the conversation with a colleague, starting it if there is none. */
export function useOpenDirectChat() {
    const navigation = useNavigation();
    const { chat } = useWorkspace();
    const [open] = useAction(async (userId) => {
        const { id } = await chat.openDirect(userId);
        navigation.navigate('Conversation', { id });
    });
    return open;
}

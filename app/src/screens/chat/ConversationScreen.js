import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LiveCallBanner } from '../../components/calls/LiveCallBanner.js';
import { ConversationBody } from '../../components/chat/ConversationBody.js';
import { KnownConversation } from '../../components/chat/KnownConversation.js';
import { Page } from '../../components/ui/Page.js';
import { useCallAction } from '../../hooks/useCallAction.js';
import {
    useConversationTitle,
    usePostingBar,
    usePresenceLine,
    useTypingLine,
} from '../../hooks/useChat.js';

const ConversationPage = ({ conversation, navigation, children }) => {
    const { id } = conversation;
    const typing = useTypingLine(conversation);
    const presence = usePresenceLine(conversation);
    const call = useCallAction(id);
    const isClosed = usePostingBar(conversation);
    const info = {
        icon: 'information-outline',
        label: 'Chat info',
        onPress: () => navigation.navigate('GroupInfo', { id }),
    };

    return (
        <Page
            title={useConversationTitle(conversation)}
            subtitle={typing ?? presence}
            actions={[!isClosed && call, info]}
        >
            <LiveCallBanner conversationId={id} />
            {children}
        </Page>
    );
};

export const ConversationScreen = ({ navigation, route: { params } }) => (
    // The keyboard covers the home bar, for which the page already leaves room.
    <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-useSafeAreaInsets().bottom}
        style={styles.screen}
    >
        <KnownConversation id={params.id}>
            {(conversation) => (
                <ConversationPage conversation={conversation} navigation={navigation}>
                    <ConversationBody conversation={conversation} messageId={params.messageId} />
                </ConversationPage>
            )}
        </KnownConversation>
    </KeyboardAvoidingView>
);

const styles = StyleSheet.create({ screen: { flex: 1 } });

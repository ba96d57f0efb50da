import { LiveCallBanner } from '../../components/calls/LiveCallBanner.js';
import { ConversationBody } from '../../components/chat/ConversationBody.js';
import { KnownConversation } from '../../components/chat/KnownConversation.js';
import { AboveKeyboard } from '../../components/ui/AboveKeyboard.js';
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
    <AboveKeyboard>
        <KnownConversation id={params.id}>
            {(conversation) => (
                <ConversationPage conversation={conversation} navigation={navigation}>
                    <ConversationBody conversation={conversation} messageId={params.messageId} />
                </ConversationPage>
            )}
        </KnownConversation>
    </AboveKeyboard>
);

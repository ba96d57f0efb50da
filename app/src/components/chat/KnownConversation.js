import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useConversation } from '../../hooks/useChat.js';
import { useOnline, useWorkspace } from '../../hooks/useWorkspace.js';
import { Spinner } from '../common/Spinner.js';
import { Page } from '../ui/Page.js';
import { FailurePlaceholder, Placeholder } from '../ui/Placeholder.js';

// A link or a notification can name a chat before this device has heard of it.
const Missing = () => {
    const navigation = useNavigation();
    const { sync } = useWorkspace();
    const online = useOnline();
    const [check, setCheck] = useState(null);
    useEffect(() => {
        sync.pull().then(
            () => setCheck({}),
            (failure) => setCheck({ failure }),
        );
    }, [sync, online]);

    if (!check) return <Spinner />;
    if (check.failure) return <FailurePlaceholder failure={check.failure} />;
    return (
        <Placeholder
            icon="chat-remove-outline"
            tone="neutral"
            title="You are not in this chat"
            text="If it is a group, one of its admins can add you."
            action={{
                title: 'Go to Chats',
                onPress: () => navigation.popTo('Tabs', { screen: 'Chats' }),
            }}
        />
    );
};

/** Renders `children(conversation)` for as long as the user is in it, and else says why not. */
export const KnownConversation = ({ id, children }) => {
    const conversation = useConversation(id);
    if (conversation) return children(conversation);
    return (
        <Page title="Chat">
            <Missing />
        </Page>
    );
};

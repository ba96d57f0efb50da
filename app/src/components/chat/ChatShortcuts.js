import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { Card } from '../ui/Card.js';
import { confirm } from '../ui/confirm.js';
import { Row, SwitchRow } from '../ui/Row.js';
import { GroupRules } from './GroupRules.js';
import { PinsSheet } from './Pins.js';

const LEAVING = {
    title: 'Leave this group?',
    text: 'You lose access to its messages and its folder.',
    action: 'Leave',
    danger: true,
};

/** What a chat holds and how it is set, as two cards of rows. */
export const ChatShortcuts = ({ conversation }) => {
    const navigation = useNavigation();
    const { chat } = useWorkspace();
    const { id, isGroup, isAdmin, peerId, folderId, muted, pinnedMessages } = conversation;
    const [showsPins, setShowsPins] = useState(false);
    const link = (screen, target) => ({
        chevron: true,
        onPress: () => navigation.navigate(screen, { id: target }),
    });

    const [mute] = useAction((value) => chat.changeSettings(id, { muted: value }));
    const [changeRule] = useAction((rule) => chat.changeGroup(id, rule));
    const [leave] = useAction(async () => {
        if (!(await confirm(LEAVING))) return;
        await chat.leave(id);
        navigation.popTo('Tabs', { screen: 'Chats' });
    });

    return (
        <>
            <Card flush>
                <Row icon="magnify" title="Search this chat" {...link('Search', id)} />
                <Row
                    icon="pin-outline"
                    tone="violet"
                    title="Pinned messages"
                    detail={pinnedMessages.length > 0 && `${pinnedMessages.length} pinned`}
                    chevron
                    onPress={() => setShowsPins(true)}
                />
                <Row
                    icon="image-multiple-outline"
                    tone="blue"
                    title="Photos and files"
                    {...link('ChatMedia', id)}
                />
                {folderId && (
                    <Row
                        icon="folder-outline"
                        tone="warning"
                        title="Group folder"
                        {...link('Folder', folderId)}
                    />
                )}
                {peerId && (
                    <Row
                        icon="account-outline"
                        tone="success"
                        title="Contact details"
                        {...link('Colleague', peerId)}
                    />
                )}
            </Card>
            <Card flush>
                <SwitchRow
                    icon="bell-off-outline"
                    tone="neutral"
                    title="Mute"
                    detail="Only a mention of your name notifies you."
                    value={muted}
                    onChange={mute}
                />
                {isGroup && isAdmin && <GroupRules {...conversation} onChange={changeRule} />}
                {isGroup && <Row icon="exit-to-app" danger title="Leave group" onPress={leave} />}
            </Card>
            {showsPins && (
                <PinsSheet conversation={conversation} onClose={() => setShowsPins(false)} />
            )}
        </>
    );
};

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChatShortcuts } from '../../components/chat/ChatShortcuts.js';
import { ColleagueAvatar } from '../../components/chat/ConversationAvatar.js';
import { GroupHeading } from '../../components/chat/GroupHeading.js';
import { KnownConversation } from '../../components/chat/KnownConversation.js';
import { AddMembersSheet, MemberMenu } from '../../components/chat/MemberSheets.js';
import { ActionButton } from '../../components/common/ActionButton.js';
import { SearchBox } from '../../components/common/SearchBox.js';
import { Type } from '../../components/common/Type.js';
import { PersonRow } from '../../components/people/PeopleList.js';
import { AboveKeyboard } from '../../components/ui/AboveKeyboard.js';
import { StatusBadge } from '../../components/ui/Badges.js';
import { Page } from '../../components/ui/Page.js';
import { RecordList } from '../../components/ui/RecordList.js';
import { usePeople } from '../../hooks/usePeople.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';

const FEW_MEMBERS = 8;
const NO_MATCH = { icon: 'account-search-outline', title: 'No member matches' };

/** The members who fit `query`, admins first. */
function useMembers({ memberIds, adminIds }, query) {
    const people = usePeople(query);
    return useMemo(() => {
        const [members, admins] = [new Set(memberIds), new Set(adminIds)];
        return [
            ...people.filter(({ id }) => admins.has(id)),
            ...people.filter(({ id }) => members.has(id) && !admins.has(id)),
        ];
    }, [people, memberIds, adminIds]);
}

const GroupInfo = ({ conversation }) => {
    const { userId } = useWorkspace();
    const { isAdmin, adminIds, memberIds } = conversation;
    const [query, setQuery] = useState('');
    const [isAdding, setIsAdding] = useState(false);
    const [chosen, setChosen] = useState(null);

    const header = (
        <>
            <GroupHeading conversation={conversation} />
            <ChatShortcuts conversation={conversation} />
            <View style={styles.heading}>
                <Type variant="section" role="heading">
                    Members
                </Type>
                {isAdmin && (
                    <ActionButton
                        kind="text"
                        icon="account-plus-outline"
                        title="Add members"
                        onPress={() => setIsAdding(true)}
                    />
                )}
            </View>
            {(memberIds.length > FEW_MEMBERS || query !== '') && (
                <SearchBox label="Search members" value={query} onChange={setQuery} />
            )}
        </>
    );
    const renderMember = (person) => (
        <PersonRow
            person={person}
            leading={<ColleagueAvatar id={person.id} />}
            trailing={adminIds.includes(person.id) && <StatusBadge tone="primary" text="Admin" />}
            {...(person.id === userId ? { title: 'You' } : { onPress: () => setChosen(person) })}
        />
    );

    return (
        <Page title="Group info">
            <RecordList
                header={header}
                items={useMembers(conversation, query)}
                renderItem={renderMember}
                placeholder={NO_MATCH}
            />
            {isAdding && (
                <AddMembersSheet conversation={conversation} onClose={() => setIsAdding(false)} />
            )}
            {chosen && (
                <MemberMenu
                    conversation={conversation}
                    person={chosen}
                    onClose={() => setChosen(null)}
                />
            )}
        </Page>
    );
};

export const GroupInfoScreen = ({ route }) => (
    <KnownConversation id={route.params.id}>
        {(conversation) =>
            conversation.isGroup ? (
                <AboveKeyboard>
                    <GroupInfo conversation={conversation} />
                </AboveKeyboard>
            ) : (
                <Page scroll title="Chat info">
                    <GroupHeading conversation={conversation} />
                    <ChatShortcuts conversation={conversation} />
                </Page>
            )
        }
    </KnownConversation>
);

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

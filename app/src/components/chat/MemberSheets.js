import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useOpenDirectChat } from '../../hooks/useOpenDirectChat.js';
import { useSelection } from '../../hooks/useSelection.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { counted, nameOf } from '../../utils/wording.js';
import { ActionButton } from '../common/ActionButton.js';
import { confirm } from '../ui/confirm.js';
import { MenuSheet } from '../ui/MenuSheet.js';
import { Sheet } from '../ui/Sheet.js';
import { ColleagueChooser } from './ColleagueChooser.js';

export const AddMembersSheet = ({ conversation: { id, memberIds }, onClose }) => {
    const { chat } = useWorkspace();
    const selection = useSelection();
    const isOutsider = useMemo(() => {
        const members = new Set(memberIds);
        return (person) => person.active && !members.has(person.id);
    }, [memberIds]);
    const [add, adding] = useAction(() => chat.addMembers(id, selection.ids).then(onClose));

    return (
        <Sheet tall title="Add members" onClose={onClose}>
            <ColleagueChooser include={isOutsider} selection={selection}>
                <ActionButton
                    title={`Add ${counted(selection.ids.length, 'colleague')}`}
                    busy={adding}
                    onPress={add}
                />
            </ColleagueChooser>
        </Sheet>
    );
};

export const MemberMenu = ({ conversation: { id, isAdmin, adminIds }, person, onClose }) => {
    const navigation = useNavigation();
    const { chat } = useWorkspace();
    const openDirect = useOpenDirectChat();
    const leads = adminIds.includes(person.id);

    async function remove() {
        const question = {
            title: `Remove ${person.fullName}?`,
            text: 'They lose access to the messages and the folder of this group.',
            action: 'Remove',
            danger: true,
        };
        if (await confirm(question)) await chat.removeMember(id, person.id);
    }

    const actions = [
        person.active && {
            title: 'Send a message',
            icon: 'chat-outline',
            onPress: () => openDirect(person.id),
        },
        {
            title: 'Contact details',
            icon: 'account-outline',
            onPress: () => navigation.navigate('Colleague', { id: person.id }),
        },
        isAdmin &&
            (leads || person.active) && {
                title: leads ? 'Remove as admin' : 'Make admin',
                icon: leads ? 'shield-off-outline' : 'shield-account-outline',
                onPress: () => chat.setAdmin(id, person.id, !leads),
            },
        isAdmin && {
            title: 'Remove from group',
            icon: 'account-remove-outline',
            danger: true,
            onPress: remove,
        },
    ];
    return <MenuSheet title={nameOf(person)} actions={actions} onClose={onClose} />;
};

import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { useSelection } from '../../hooks/useSelection.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { mayShare } from '../../stores/documents/rights.js';
import { colors, space } from '../../theme/index.js';
import { counted } from '../../utils/wording.js';
import { ConversationPicker } from '../chat/ConversationPicker.js';
import { ActionButton } from '../common/ActionButton.js';
import { ChoiceTiles } from '../common/ChoiceField.js';
import { Type } from '../common/Type.js';
import { PeopleList } from '../people/PeopleList.js';
import { Card } from '../ui/Card.js';
import { Placeholder } from '../ui/Placeholder.js';
import { Sheet } from '../ui/Sheet.js';
import { AccessList, ROLE_NAMES } from './AccessList.js';
import { QuickActions } from './QuickActions.js';
import { quoted } from './report.js';

const ROLES = [
    { value: 'viewer', label: ROLE_NAMES.viewer, icon: 'eye-outline' },
    { value: 'editor', label: ROLE_NAMES.editor, icon: 'pencil-outline' },
];
const ROLE_HINTS = {
    viewer: 'They can open and download the current version.',
    editor: 'They can also add, rename, upload versions and trash.',
};
const TITLES = {
    people: 'Share with people',
    group: 'Share with a group',
    everyone: 'Share with everyone',
};

const GrantSheet = ({ item, audience, onClose }) => {
    const { documents, userId } = useWorkspace();
    const [role, setRole] = useState('viewer');
    const { ids: userIds, toggle } = useSelection();
    const [group, setGroup] = useState(null);
    const isColleague = useCallback(({ id, active }) => active && id !== userId, [userId]);

    const { grantees, who } = {
        people: {
            grantees: userIds.map((id) => ({ userId: id })),
            who: counted(userIds.length, 'person', 'people'),
        },
        group: { grantees: group ? [{ conversationId: group.id }] : [], who: 'this group' },
        everyone: { grantees: [{ everyone: true }], who: 'everyone' },
    }[audience];

    const [share, busy] = useAction(async () => {
        const grants = grantees.map((grantee) => ({ ...grantee, role }));
        const { failed } = await documents.grantToEach(item, grants);
        if (failed.length) throw failed[0].error;
        onClose();
    });

    let choice = <PeopleList include={isColleague} selectedIds={userIds} onPress={toggle} />;
    if (audience === 'group') {
        choice = group ? (
            <Placeholder
                icon="account-group"
                tone="violet"
                title={group.title}
                text="Whoever is in the group has access, also those who join later."
                action={{ title: 'Choose another', kind: 'soft', onPress: () => setGroup(null) }}
            />
        ) : (
            <ConversationPicker groupsOnly onPress={setGroup} />
        );
    } else if (audience === 'everyone') {
        choice = (
            <Placeholder
                icon="office-building"
                tone="cyan"
                title="Everyone in the company"
                text="All colleagues will have access, also those who join later."
            />
        );
    }

    return (
        <Sheet tall title={TITLES[audience]} onClose={onClose}>
            <View style={styles.body}>{choice}</View>
            <View style={styles.foot}>
                <ChoiceTiles label="Access" options={ROLES} value={role} onChange={setRole} />
                <Type variant="detail" muted center>
                    {ROLE_HINTS[role]}
                </Type>
                <ActionButton
                    title={grantees.length ? `Share with ${who}` : 'Share'}
                    disabled={!grantees.length}
                    busy={busy}
                    onPress={share}
                />
            </View>
        </Sheet>
    );
};

/** Who can see an item, with the ways for its owner to add to them. */
export const Sharing = ({ item }) => {
    const [audience, setAudience] = useState(null);
    const way = (title, icon, tone, name) => ({
        title,
        icon,
        tone,
        onPress: () => setAudience(name),
    });
    const ways = [
        way('Add people', 'account-plus', 'primary', 'people'),
        way('Add a group', 'account-group', 'violet', 'group'),
        way('Everyone', 'office-building', 'cyan', 'everyone'),
    ];

    return (
        <View style={styles.body}>
            <AccessList
                item={item}
                header={
                    mayShare(item) ? (
                        <Card flush>
                            <QuickActions actions={ways} style={styles.ways} />
                        </Card>
                    ) : (
                        <Type muted>Only its owner can share this.</Type>
                    )
                }
            />
            {audience && (
                <GrantSheet item={item} audience={audience} onClose={() => setAudience(null)} />
            )}
        </View>
    );
};

export const ShareSheet = ({ item, onClose }) => (
    <Sheet
        tall
        title={`${mayShare(item) ? 'Share' : 'Access to'} ${quoted(item.name)}`}
        onClose={onClose}
    >
        <Sharing item={item} />
    </Sheet>
);

const styles = StyleSheet.create({
    body: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
    ways: { paddingVertical: 4 },
    foot: { gap: 10, padding: space.page, borderTopWidth: 1, borderTopColor: colors.border },
});

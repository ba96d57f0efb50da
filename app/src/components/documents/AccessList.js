import { StyleSheet } from 'react-native';
import { useDocumentList } from '../../hooks/useDocumentReads.js';
import { usePeopleById } from '../../hooks/usePeople.js';
import { useSheet } from '../../hooks/useSheet.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { routeOf } from '../../stores/documents/locations.js';
import { space } from '../../theme/index.js';
import { counted, dotted, nameOf } from '../../utils/wording.js';
import { Type } from '../common/Type.js';
import { PersonAvatar } from '../ui/Avatar.js';
import { StatusBadge } from '../ui/Badges.js';
import { MenuSheet } from '../ui/MenuSheet.js';
import { RecordList } from '../ui/RecordList.js';
import { Row } from '../ui/Row.js';
import { toast } from '../ui/toast.js';

export const ROLE_NAMES = { owner: 'Owner', editor: 'Can edit', viewer: 'Can view' };
const ROLE_TONES = { owner: 'primary', editor: 'success', viewer: 'neutral' };

function granteeName(grant, people, myId) {
    if (grant.everyone) return 'Everyone in the company';
    if (!grant.isGroup)
        return nameOf(people[grant.userId]) + (grant.userId === myId ? ' (you)' : '');
    const title = grant.groupTitle ?? 'a group that you are not in';
    return `${grant.role === 'owner' ? 'Admins' : 'Members'} of ${title}`;
}

function reason({ role, inherited, from }, item) {
    const source = from ? `the folder “${from.name}”` : 'a folder above';
    // What lies directly in My files inherits from a top that has no name.
    if (role === 'owner')
        return inherited && (from || item.place !== 'mine') ? `Owns ${source}` : 'Owns this';
    return inherited ? `From ${source}` : 'Shared directly';
}

const GrantMenu = ({ item, grant, name, members, onClose }) => {
    const { documents } = useWorkspace();
    const role = grant.role === 'viewer' ? 'editor' : 'viewer';
    const { userId, conversationId, everyone } = grant;
    const grantee = everyone ? { everyone } : userId ? { userId } : { conversationId };

    const changeRole = {
        title: role === 'editor' ? 'Allow editing' : 'Allow viewing only',
        icon: role === 'editor' ? 'pencil-outline' : 'eye-outline',
        onPress: () => documents.grant(item, { ...grantee, role }),
    };
    const remove = {
        title: 'Remove access',
        icon: 'account-remove-outline',
        danger: true,
        async onPress() {
            await documents.revoke(item, grant.id);
            toast.success(`No longer shared with ${name}`);
        },
    };
    const isKnown = everyone || userId || conversationId;

    return (
        <MenuSheet
            title={name}
            actions={grant.removable ? [isKnown && changeRole, remove] : []}
            onClose={onClose}
        >
            {members.length > 0 && (
                <Type muted style={styles.members}>
                    {members.map(nameOf).sort().join(', ')}
                </Type>
            )}
        </MenuSheet>
    );
};

/** Everyone with access to an item, and the grant or folder that it comes from. */
export const AccessList = ({ item, header }) => {
    const { userId } = useWorkspace();
    const byId = usePeopleById();
    const grants = useDocumentList(`${routeOf(item)}/grants`);
    const [sheet, show] = useSheet();

    function renderGrant(grant) {
        const name = granteeName(grant, byId, userId);
        const members = (grant.memberIds ?? []).map((id) => byId[id]);
        const opens = grant.removable || members.length > 0;
        return (
            <Row
                title={name}
                leading={grant.userId && <PersonAvatar person={byId[grant.userId]} />}
                icon={grant.everyone ? 'office-building' : 'account-group'}
                tone={grant.everyone ? 'cyan' : 'violet'}
                detail={dotted(
                    reason(grant, item),
                    members.length && counted(members.length, 'person', 'people'),
                )}
                trailing={
                    <StatusBadge text={ROLE_NAMES[grant.role]} tone={ROLE_TONES[grant.role]} />
                }
                onPress={opens ? () => show(GrantMenu, { item, grant, name, members }) : undefined}
            />
        );
    }

    return (
        <>
            <RecordList
                {...grants}
                renderItem={renderGrant}
                keyExtractor={(grant) => `${grant.id}/${grant.role}`}
                header={
                    <>
                        {header}
                        <Type variant="section" role="heading">
                            Who can see this, and why
                        </Type>
                    </>
                }
            />
            {sheet}
        </>
    );
};

const styles = StyleSheet.create({
    members: { paddingHorizontal: space.page, paddingBottom: space.gap },
});

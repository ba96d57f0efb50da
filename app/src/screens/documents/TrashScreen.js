import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { TRASH_DAYS } from '../../../../domain/documents.js';
import { Type } from '../../components/common/Type.js';
import { ItemIcon } from '../../components/documents/ItemIcon.js';
import { MenuButton } from '../../components/documents/ItemRow.js';
import { named, report } from '../../components/documents/report.js';
import { confirm } from '../../components/ui/confirm.js';
import { MenuSheet } from '../../components/ui/MenuSheet.js';
import { Page } from '../../components/ui/Page.js';
import { RecordList } from '../../components/ui/RecordList.js';
import { Row } from '../../components/ui/Row.js';
import { toast } from '../../components/ui/toast.js';
import { useAction } from '../../hooks/useAction.js';
import { useDocumentList } from '../../hooks/useDocumentReads.js';
import { usePerson } from '../../hooks/usePeople.js';
import { useSheet } from '../../hooks/useSheet.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { counted, dotted, nameOf } from '../../utils/wording.js';

const RULE = `What is trashed can be restored for ${TRASH_DAYS} days.`;
const FOR_GOOD = { text: 'This cannot be undone.', action: 'Delete for good', danger: true };

function timeLeft({ expiresAt }) {
    if (!expiresAt) return 'Kept because it was signed';
    const days = differenceInCalendarDays(parseISO(expiresAt), new Date());
    return days > 0 ? `${counted(days, 'day')} left` : 'Goes today';
}

const TrashedRow = ({ item, onPress }) => {
    const { userId } = useWorkspace();
    const trasher = usePerson(item.trashedById);
    const who = item.trashedById === userId ? 'you' : nameOf(trasher);
    return (
        <Row
            leading={<ItemIcon item={item} />}
            title={item.name}
            detail={dotted(`Trashed by ${who}`, timeLeft(item))}
            onPress={onPress}
            control={<MenuButton item={item} onPress={onPress} />}
        />
    );
};

export const TrashScreen = () => {
    const { documents } = useWorkspace();
    const trash = useDocumentList('/documents', { place: 'trash' });
    const [sheet, show] = useSheet();

    async function restore(item) {
        const outcome = await documents.restore([item]);
        const restored = outcome.done[0]?.result;
        const isRenamed = restored && restored.name !== item.name;
        report(outcome, isRenamed ? `restored as ${named([restored])}` : 'restored');
    }

    async function deleteForGood(item) {
        if (await confirm({ title: `Delete ${named([item])}?`, ...FOR_GOOD }))
            await documents.deleteForGood(item);
    }

    const [empty] = useAction(async () => {
        if (!(await confirm({ title: 'Delete all that you own in the trash?', ...FOR_GOOD })))
            return;
        const { removed } = await documents.emptyTrash();
        toast.success(`${counted(removed, 'item')} deleted`);
    });

    const showMenu = (item) =>
        show(MenuSheet, {
            title: item.name,
            actions: [
                { title: 'Restore', icon: 'restore', onPress: () => restore(item) },
                item.role === 'owner' && {
                    title: 'Delete for good',
                    icon: 'delete-forever-outline',
                    danger: true,
                    onPress: () => deleteForGood(item),
                },
            ],
        });
    const canEmpty = trash.items.some(({ role }) => role === 'owner');

    return (
        <Page
            title="Trash"
            actions={[
                canEmpty && { icon: 'delete-sweep-outline', label: 'Empty trash', onPress: empty },
            ]}
        >
            <RecordList
                {...trash}
                header={trash.items.length > 0 && <Type muted>{RULE}</Type>}
                placeholder={{ icon: 'delete-outline', title: 'Nothing in the trash', text: RULE }}
                renderItem={(item) => <TrashedRow item={item} onPress={() => showMenu(item)} />}
            />
            {sheet}
        </Page>
    );
};

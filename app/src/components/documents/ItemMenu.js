import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { whyNotSignable } from '../../../../domain/signing.js';
import { useAwaitedSignature, useFileFlow } from '../../hooks/useSigning.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { isFolder } from '../../stores/documents/locations.js';
import { mayEdit, mayRearrange, mayShare } from '../../stores/documents/rights.js';
import { colors } from '../../theme/index.js';
import { MenuSheet } from '../ui/MenuSheet.js';
import { QuickActions } from './QuickActions.js';

const entry = (title, icon, onPress, rest) => ({ title, icon, onPress, ...rest });

function useSigningEntries(item) {
    const navigation = useNavigation();
    const awaitedId = useAwaitedSignature(item.id);
    const flow = useFileFlow(item);
    if (isFolder(item)) return [];

    const canRequest = mayEdit(item) && !whyNotSignable(item) && flow?.status !== 'in_progress';
    const openFlow = () => navigation.navigate('Sign', { id: awaitedId ?? flow.id });
    const request = () => navigation.navigate('RequestSignatures', { fileId: item.id });
    return [
        flow && entry(awaitedId ? 'Sign' : 'Signing trail', 'draw', openFlow),
        canRequest && entry('Request signatures', 'file-sign', request),
    ];
}

/**
 * All that this person may do with one item. `isAway` is for an item listed outside its folder, and
 * `isDetailed` for one whose details are already on screen.
 */
export const ItemMenu = ({ item, actions, isAway, isDetailed, onClose }) => {
    const isKept = useStore(useWorkspace().documents.kept, ({ byId }) => item.id in byId);
    const signing = useSigningEntries(item);
    const isFile = !isFolder(item);
    const one = (action) => () => action(item);
    const several = (action) => () => action([item]);

    const quick = [
        mayShare(item)
            ? entry('Share', 'account-plus', one(actions.share), { tone: 'primary' })
            : entry('Who can see', 'account-eye', one(actions.share), { tone: 'primary' }),
        isFile && entry('Send to a chat', 'send', one(actions.sendToChat), { tone: 'blue' }),
        isKept
            ? entry('Stop keeping', 'check-circle', one(actions.stopKeeping), { tone: 'success' })
            : entry('Keep offline', 'cloud-download', several(actions.keep), { tone: 'success' }),
        entry(
            item.starred ? 'Remove star' : 'Star',
            item.starred ? 'star-off' : 'star',
            () => actions.star([item], !item.starred),
            { tone: 'warning' },
        ),
    ];
    const listed = [
        ...signing,
        !isDetailed && entry('Details', 'information-outline', one(actions.showDetails)),
        isAway && entry('Show in folder', 'folder-open-outline', one(actions.showInFolder)),
        entry(isFile ? 'Save to device' : 'Download as zip', 'tray-arrow-down', one(actions.save)),
        isFile && entry('Export', 'export-variant', one(actions.exportFile)),
        isFile &&
            mayEdit(item) &&
            entry('Upload new version', 'file-upload-outline', one(actions.addVersion)),
        mayRearrange(item) && entry('Rename', 'pencil-outline', one(actions.rename)),
        mayRearrange(item) && entry('Move', 'folder-move-outline', several(actions.move)),
        entry('Copy', 'content-copy', several(actions.copy)),
        mayRearrange(item) &&
            entry('Move to trash', 'delete-outline', several(actions.trash), { danger: true }),
    ];

    return (
        <MenuSheet title={item.name} actions={listed} onClose={onClose}>
            <QuickActions actions={quick} onChosen={onClose} style={styles.quick} />
        </MenuSheet>
    );
};

const styles = StyleSheet.create({
    quick: {
        marginTop: -8,
        marginBottom: 4,
        paddingBottom: 4,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
});

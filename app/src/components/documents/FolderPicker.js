import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { useMe } from '../../hooks/usePeople.js';
import { useSheet } from '../../hooks/useSheet.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { locationOf } from '../../stores/documents/locations.js';
import { mayAdd } from '../../stores/documents/rights.js';
import { colors, space } from '../../theme/index.js';
import { ActionButton } from '../common/ActionButton.js';
import { Type } from '../common/Type.js';
import { Notice } from '../ui/Notice.js';
import { Sheet } from '../ui/Sheet.js';
import { trailTo } from './Breadcrumbs.js';
import { FolderTree } from './FolderTree.js';
import { NameSheet } from './NameSheet.js';

/** The tree opens where the items are, if this device knows the way there. */
function startOf([item], listings) {
    const location = locationOf(item) ?? 'mine';
    const folder = listings.saved.get(location)?.folder;
    const known = trailTo(location, folder);
    const trail = known.length ? known : trailTo(item.place ?? 'mine');
    const { id, name } = trail[trail.length - 1];
    return { node: { location: id, name, folder }, path: trail.map((step) => step.id) };
}

/**
 * Asks where `items` should go. It closes once `onChoose({location, name})` resolves with anything
 * but false, and shows why if that fails.
 */
export const FolderPicker = ({ title, action, items, isMove, onChoose, onClose }) => {
    const { documents } = useWorkspace();
    const me = useMe();
    const [start] = useState(() => startOf(items, documents.listings));
    const [chosen, setChosen] = useState(start.node);
    const [failure, setFailure] = useState(null);
    const [sheet, show] = useSheet();

    const takes = (kind) => mayAdd(kind, chosen.location, chosen.folder, me);
    let obstacle = null;
    if (!items.every(({ kind }) => takes(kind)))
        obstacle = chosen.folder
            ? 'You can only view this folder.'
            : `Choose a folder in ${chosen.name}.`;
    if (isMove && items.every((item) => locationOf(item) === chosen.location))
        obstacle = 'This is where it is now. Choose another folder.';

    function choose(node) {
        setChosen(node);
        setFailure(null);
    }

    const [submit, busy] = useAction(async () => {
        try {
            if ((await onChoose(chosen)) !== false) onClose();
        } catch (error) {
            setFailure(error);
        }
    });

    const addFolder = () =>
        show(NameSheet, {
            title: `New folder in ${chosen.name}`,
            action: 'Create',
            async onSubmit(name) {
                const folder = await documents.addFolder(chosen.location, name);
                choose({ location: folder.id, name: folder.name, folder });
            },
        });

    return (
        <>
            <Sheet tall title={title} onClose={onClose}>
                <ScrollView contentContainerStyle={styles.tree}>
                    <FolderTree
                        chosen={chosen}
                        onChoose={choose}
                        openAtFirst={start.path}
                        hiddenIds={items.map(({ id }) => id)}
                    />
                </ScrollView>
                <View style={styles.foot}>
                    {failure && <Notice tone="error" text={failure.message} />}
                    {obstacle && (
                        <Type variant="detail" muted center>
                            {obstacle}
                        </Type>
                    )}
                    <View style={styles.buttons}>
                        <ActionButton
                            kind="outline"
                            title="New folder"
                            disabled={!takes('folder')}
                            onPress={addFolder}
                            style={styles.button}
                        />
                        <ActionButton
                            title={action}
                            disabled={Boolean(obstacle)}
                            busy={busy}
                            onPress={submit}
                            style={styles.button}
                        />
                    </View>
                </View>
            </Sheet>
            {sheet}
        </>
    );
};

const styles = StyleSheet.create({
    tree: { paddingHorizontal: 8, paddingBottom: space.gap },
    foot: { gap: 10, padding: space.page, borderTopWidth: 1, borderTopColor: colors.border },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
    button: { flexGrow: 1, minWidth: '45%' },
});

import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { useMe } from '../../hooks/usePeople.js';
import { useSheet } from '../../hooks/useSheet.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { PLACE_NAMES } from '../../stores/documents/locations.js';
import { mayAdd } from '../../stores/documents/rights.js';
import { colors, space } from '../../theme/index.js';
import { ActionButton } from '../common/ActionButton.js';
import { Type } from '../common/Type.js';
import { Notice } from '../ui/Notice.js';
import { Sheet } from '../ui/Sheet.js';
import { FolderTree } from './FolderTree.js';
import { NameSheet } from './NameSheet.js';

const MY_FILES = { location: 'mine', name: PLACE_NAMES.mine };

/**
 * Asks where `items` should go. It closes once `onChoose({location, name})` resolves with anything
 * but false, and shows why if that fails.
 */
export const FolderPicker = ({ title, action, items, onChoose, onClose }) => {
    const { documents } = useWorkspace();
    const me = useMe();
    const [chosen, setChosen] = useState(MY_FILES);
    const [failure, setFailure] = useState(null);
    const [sheet, show] = useSheet();

    const takes = (kind) => mayAdd(kind, chosen.location, chosen.folder, me);
    const takesAll = items.every(({ kind = 'file' }) => takes(kind));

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
                        openPlace={items[0].place ?? 'mine'}
                        hiddenIds={items.map(({ id }) => id)}
                    />
                </ScrollView>
                <View style={styles.foot}>
                    {failure && <Notice tone="error" text={failure.message} />}
                    {!takesAll && (
                        <Type variant="detail" muted center>
                            {chosen.folder
                                ? 'You can only view this folder.'
                                : `Choose a folder in ${chosen.name}.`}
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
                            disabled={!takesAll}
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

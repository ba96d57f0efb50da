import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useListing } from '../../hooks/useListing.js';
import { useOnline } from '../../hooks/useWorkspace.js';
import { isFolder, PLACE_NAMES } from '../../stores/documents/locations.js';
import { colors, radius, TOUCH_SIZE } from '../../theme/index.js';
import { ActionButton } from '../common/ActionButton.js';
import { Icon } from '../common/Icon.js';
import { RoundButton } from '../common/RoundButton.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { IconTile } from '../ui/IconTile.js';
import { ItemIcon } from './ItemIcon.js';
import { PLACE_LOOKS } from './places.js';

const INDENT = 18;
// Deeper levels would leave no room for a name.
const MAX_INDENTS = 7;

const indented = (depth) => ({ marginLeft: Math.min(depth, MAX_INDENTS) * INDENT });

const Branches = ({ location, depth, tree }) => {
    const { list, hasMore } = useListing(location);
    const online = useOnline();
    const folders = list.items.filter(isFolder);
    const shown = folders.filter(({ id }) => !tree.hiddenIds.includes(id));

    let note = !shown.length && 'No folders here';
    if (list.loading) note = 'Loading…';
    if (list.failure) note = list.failure.message;

    return (
        <>
            {shown.map((folder) => (
                <Node
                    key={folder.id}
                    node={{ location: folder.id, name: folder.name, folder }}
                    depth={depth}
                    tree={tree}
                />
            ))}
            {note && (
                <Type variant="detail" muted style={[styles.note, indented(depth)]}>
                    {note}
                </Type>
            )}
            {online && hasMore && folders.length === list.items.length && (
                <ActionButton kind="text" title="Show more folders" onPress={list.onEndReached} />
            )}
        </>
    );
};

const Node = ({ node, depth, tree }) => {
    const { location, name, folder } = node;
    const [isOpen, setOpen] = useState(tree.openAtFirst.includes(location));
    const isChosen = tree.chosen?.location === location;
    const holdsChosen = tree.chosen?.folder?.parentId === location;
    const showsBranches = isOpen || holdsChosen;

    function choose() {
        tree.onChoose(node);
        setOpen(true);
    }

    return (
        <>
            <View style={[styles.node, indented(depth), isChosen && styles.chosen]}>
                <RoundButton
                    kind="plain"
                    icon={showsBranches ? 'chevron-down' : 'chevron-right'}
                    label={`${showsBranches ? 'Collapse' : 'Expand'} ${name}`}
                    onPress={() => setOpen(!isOpen)}
                />
                <Touch
                    role="radio"
                    label={name}
                    aria-checked={isChosen}
                    onPress={choose}
                    style={styles.name}
                >
                    {folder ? (
                        <ItemIcon item={folder} size={32} />
                    ) : (
                        <IconTile {...PLACE_LOOKS[location]} size={32} />
                    )}
                    <Type variant={folder ? 'body' : 'rowTitle'} lines={1} style={styles.text}>
                        {name}
                    </Type>
                    {isChosen && <Icon name="check" color={colors.primary} />}
                </Touch>
            </View>
            {showsBranches && <Branches location={location} depth={depth + 1} tree={tree} />}
        </>
    );
};

/**
 * Every place and its folders, read as they are opened. `chosen`, and what `onChoose` is given, is
 * `{location, name, folder?}`. The locations of `openAtFirst` start open, and the folders of
 * `hiddenIds` are left out, with all below them.
 */
export const FolderTree = (tree) => (
    <View role="radiogroup" aria-label="Folders">
        {['mine', 'shared', 'groups', 'company'].map((location) => (
            <Node
                key={location}
                node={{ location, name: PLACE_NAMES[location] }}
                depth={0}
                tree={tree}
            />
        ))}
    </View>
);

const styles = StyleSheet.create({
    node: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.field },
    chosen: { backgroundColor: colors.primaryPale },
    name: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: 48,
        paddingRight: 12,
    },
    text: { flex: 1 },
    note: { paddingLeft: TOUCH_SIZE, paddingVertical: 6 },
});

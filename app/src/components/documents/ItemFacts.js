import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { usePerson } from '../../hooks/usePeople.js';
import { useAwaitedSignature } from '../../hooks/useSigning.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { isFolder, parentIdOf } from '../../stores/documents/locations.js';
import { colors, tones } from '../../theme/index.js';
import { dayName } from '../../utils/dates.js';
import { byteSize, counted, dotted, nameOf } from '../../utils/wording.js';
import { Icon } from '../common/Icon.js';
import { Type } from '../common/Type.js';
import { StatusBadge } from '../ui/Badges.js';

function sizeOf(item) {
    if (!isFolder(item)) return byteSize(item.sizeBytes);
    return item.itemCount ? counted(item.itemCount, 'item') : 'Empty';
}

/** 'here' once all of an item is kept on this device, and before that 'coming' or 'failed'. */
function useKeptState(item) {
    const { documents, downloads } = useWorkspace();
    const choice = useStore(documents.kept, ({ byId }) => byId[item.id]);
    const isHere = useStore(downloads, ({ kept }) =>
        isFolder(item)
            ? Boolean(choice?.isListed) && choice.files.every((f) => kept[f.id] === f.version)
            : kept[item.id] === item.version,
    );
    if (isHere) return 'here';
    return choice && (choice.problem ? 'failed' : 'coming');
}

/** The grey line of a file or folder, with its marks. A `brief` one leaves out all but the size. */
export const ItemFacts = ({ item, brief }) => {
    const { downloads } = useWorkspace();
    const kept = useKeptState(item);
    const awaitsSignature = useAwaitedSignature(item.id);
    const owner = usePerson(item.ownerId);
    const fetched = useStore(downloads, ({ progress }) => progress[item.id]);

    const isFromColleague = item.place === 'shared' && !parentIdOf(item) && owner;
    const facts = dotted(
        kept === 'here' && 'Offline',
        kept === 'failed' && 'Could not be kept offline',
        isFromColleague && nameOf(owner),
        item.version > 1 && `Version ${item.version}`,
        sizeOf(item),
        !isFolder(item) && dayName(item.updatedAt),
        item.place === 'mine' && item.isShared && 'Shared',
    );
    let line = brief ? sizeOf(item) : facts;
    if (fetched) line = `Downloading ${byteSize(fetched.receivedBytes)} of ${sizeOf(item)}`;

    return (
        <View style={styles.facts}>
            {awaitsSignature && <StatusBadge text="Sign" tone="warning" />}
            {item.starred && (
                <View role="img" aria-label="Starred">
                    <Icon name="star" size={15} color={tones.warning.tint} />
                </View>
            )}
            {kept === 'here' && <Icon name="check-circle" size={15} color={tones.success.text} />}
            {kept === 'coming' && (
                <View role="img" aria-label="Waiting to download">
                    <Icon name="progress-download" size={15} color={colors.textSecondary} />
                </View>
            )}
            <Type variant="detail" muted lines={1} style={styles.line}>
                {line}
            </Type>
        </View>
    );
};

const styles = StyleSheet.create({
    facts: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    line: { flexShrink: 1 },
});

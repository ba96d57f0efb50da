import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useDocumentReply } from '../../hooks/useDocumentReads.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { isFolder } from '../../stores/documents/locations.js';
import { colors, radius, space } from '../../theme/index.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { Breadcrumbs, trailFrom } from './Breadcrumbs.js';
import { ItemFacts } from './ItemFacts.js';
import { Thumbnail } from './ItemTile.js';

const FileTrail = ({ file, onGo }) => {
    const { reply } = useDocumentReply(`/files/${file.id}/path`);
    const { listings } = useWorkspace().documents;
    const saved = useStore(listings, ({ byLocation }) => byLocation[file.folderId]?.folder);
    const folders = reply?.items ?? (saved && [...saved.path, saved]);
    return <Breadcrumbs trail={trailFrom(file.place, folders)} onGo={onGo} />;
};

/** What an item is, and where. */
export const ItemSummary = ({ item, onOpen, onGo }) => (
    <View style={styles.summary}>
        <Touch label={`Open ${item.name}`} onPress={onOpen} style={styles.item}>
            <Thumbnail item={item} style={styles.thumbnail} />
            <View style={styles.words}>
                <Type variant="section" lines={3}>
                    {item.name}
                </Type>
                <ItemFacts item={item} />
            </View>
        </Touch>
        <View style={styles.trail}>
            <Type variant="detail" muted>
                In
            </Type>
            {isFolder(item) ? (
                <Breadcrumbs trail={trailFrom(item.place, item.path)} onGo={onGo} />
            ) : (
                <FileTrail file={item} onGo={onGo} />
            )}
        </View>
    </View>
);

const styles = StyleSheet.create({
    summary: {
        paddingHorizontal: space.page,
        paddingTop: space.page,
        backgroundColor: colors.card,
    },
    item: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    thumbnail: { width: 76, height: 76, borderRadius: radius.field, overflow: 'hidden' },
    words: { flex: 1, gap: 4 },
    trail: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

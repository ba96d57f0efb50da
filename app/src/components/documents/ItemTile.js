import { StyleSheet, View } from 'react-native';
import { isFolder } from '../../stores/documents/locations.js';
import { colors, space, TOUCH_SIZE } from '../../theme/index.js';
import { fileKind } from '../../utils/fileKinds.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { StoredImage } from '../files/StoredImage.js';
import { Card } from '../ui/Card.js';
import { Tick } from '../ui/Tick.js';
import { ItemFacts } from './ItemFacts.js';
import { ItemIcon } from './ItemIcon.js';
import { choosingProps, MenuButton } from './ItemRow.js';

const hasThumbnail = (item) =>
    !isFolder(item) && item.processing !== 'failed' && ['pdf', 'image'].includes(fileKind(item));

/** A file's first page or picture, uncropped, or else its icon. */
export const Thumbnail = ({ item, style }) => {
    const icon = <ItemIcon item={item} size={56} />;
    return (
        <View style={[styles.thumbnail, style]}>
            {hasThumbnail(item) ? (
                <StoredImage
                    key={item.id}
                    fileId={item.id}
                    version={item.version}
                    label={`Thumbnail of ${item.name}`}
                    resizeMode="contain"
                    fallback={icon}
                    style={styles.picture}
                />
            ) : (
                icon
            )}
        </View>
    );
};

/** A file or folder in the grid. It takes what an `ItemRow` takes, and `isLeft` for its column. */
export const ItemTile = ({ item, checked, onMenu, isLeft, ...touch }) => (
    <Card flush style={isLeft ? styles.left : styles.right}>
        <Touch {...choosingProps(checked)} {...touch}>
            <Thumbnail item={item} />
            <View style={styles.caption}>
                <View style={styles.words}>
                    <Type variant="label" lines={1}>
                        {item.name}
                    </Type>
                    <ItemFacts brief item={item} />
                </View>
                <View style={styles.corner}>
                    {checked !== undefined && <Tick checked={checked} />}
                </View>
            </View>
        </Touch>
        {checked === undefined && (
            <View style={styles.menu}>
                <MenuButton item={item} onPress={onMenu} />
            </View>
        )}
    </Card>
);

const styles = StyleSheet.create({
    left: { marginRight: space.gap / 2 },
    right: { marginLeft: space.gap / 2 },
    thumbnail: {
        height: 124,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.divider,
    },
    picture: { width: '100%', height: '100%' },
    caption: { flexDirection: 'row', alignItems: 'center', minHeight: 58, paddingLeft: space.gap },
    words: { flex: 1, gap: 2 },
    corner: { width: TOUCH_SIZE - 8 },
    menu: { position: 'absolute', right: -2, bottom: 7 },
});

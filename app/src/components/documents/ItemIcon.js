import { isFolder } from '../../stores/documents/locations.js';
import { FileIcon } from '../files/FileIcon.js';
import { IconTile } from '../ui/IconTile.js';

export function ItemIcon({ item, size }) {
    if (!isFolder(item)) return <FileIcon file={item} size={size} />;
    if (item.isGroupFolder) return <IconTile icon="account-group" tone="violet" size={size} />;
    return (
        <IconTile icon={item.isShared ? 'folder-account' : 'folder'} tone="warning" size={size} />
    );
}

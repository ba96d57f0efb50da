import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useSignatureCount } from '../../hooks/useSigning.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { MenuSheet } from '../ui/MenuSheet.js';

export const BrowserMenu = ({ folder, actions, onSelect, onClose }) => {
    const navigation = useNavigation();
    const { preferences } = useWorkspace().documents;
    const grid = useStore(preferences, (state) => state.grid);
    const toSign = useSignatureCount();
    const link = (title, icon, screen) => ({
        title,
        icon,
        onPress: () => navigation.navigate(screen),
    });

    const entries = [
        { title: 'Select', icon: 'checkbox-multiple-marked-outline', onPress: onSelect },
        {
            title: grid ? 'Show as a list' : 'Show as a grid',
            icon: grid ? 'view-list-outline' : 'view-grid-outline',
            onPress: () => preferences.change({ grid: !grid }),
        },
        folder && {
            title: 'Folder details and sharing',
            icon: 'folder-information-outline',
            onPress: () => actions.showDetails(folder),
        },
        link(toSign ? `Signatures (${toSign} to sign)` : 'Signatures', 'draw', 'Signatures'),
        link('Uploads', 'tray-arrow-up', 'Uploads'),
        link('Offline files', 'cloud-download-outline', 'OfflineStorage'),
        link('Trash', 'delete-outline', 'Trash'),
    ];
    return <MenuSheet title={folder?.name ?? 'Documents'} actions={entries} onClose={onClose} />;
};

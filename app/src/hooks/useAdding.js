import { useNavigation } from '@react-navigation/native';
import { NameSheet } from '../components/documents/NameSheet.js';
import { quoted } from '../components/documents/report.js';
import { SourceSheet } from '../components/files/SourceSheet.js';
import { toast } from '../components/ui/toast.js';
import { mayAdd } from '../stores/documents/rights.js';
import { useMe } from './usePeople.js';
import { useWorkspace } from './useWorkspace.js';

/**
 * Putting things in a location: `upload(picked, to?)`, whether it `takesFiles`, and if it takes
 * anything, its `main` button. `show` is that of a `useSheet`.
 */
export function useAdding({ location, folder, show, onQueued }) {
    const { documents } = useWorkspace();
    const navigation = useNavigation();
    const me = useMe();
    const takesFiles = mayAdd('file', location, folder, me);

    async function upload(picked, to = location) {
        for (const file of picked) {
            await documents.uploads
                .add(file, to)
                .catch((error) => toast.error(`${quoted(file.name)}: ${error.message}`));
        }
        onQueued();
    }

    const newFolder = {
        title: 'New folder',
        icon: 'folder-plus-outline',
        onPress: () =>
            show(NameSheet, {
                title: 'New folder',
                action: 'Create',
                onSubmit: (name) => documents.addFolder(location, name),
            }),
    };
    const scan = {
        title: 'Scan',
        icon: 'scanner',
        onPress: () => navigation.navigate('Scan', { to: location }),
    };
    const add = {
        title: 'Add',
        onPress: () =>
            show(SourceSheet, {
                title: 'Add',
                sources: ['files', 'gallery', 'camera'],
                multiple: true,
                extraActions: [scan, newFolder],
                onPicked: upload,
            }),
    };

    const main = takesFiles ? add : mayAdd('folder', location, folder, me) && newFolder;
    return { upload, takesFiles, main };
}

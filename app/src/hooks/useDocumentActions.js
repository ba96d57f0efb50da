import { useNavigation } from '@react-navigation/native';
import { SendToChatSheet } from '../components/chat/SendToChatSheet.js';
import { FolderPicker } from '../components/documents/FolderPicker.js';
import { ItemMenu } from '../components/documents/ItemMenu.js';
import { MoveSheet } from '../components/documents/MoveSheet.js';
import { NameSheet } from '../components/documents/NameSheet.js';
import { named, report } from '../components/documents/report.js';
import { ShareSheet } from '../components/documents/ShareSheet.js';
import { SourceSheet } from '../components/files/SourceSheet.js';
import { toast } from '../components/ui/toast.js';
import { isFolder, locationOf, routeOf } from '../stores/documents/locations.js';
import { useSheet } from './useSheet.js';
import { useWorkspace } from './useWorkspace.js';

/**
 * All that a person can do with documents, each with its questions and its feedback. Render `sheet`.
 * `onGo(location)` shows a location, and `onDone()` follows an action on several items.
 */
export function useDocumentActions({ onGo, onDone }) {
    const { connection, documents, downloads } = useWorkspace();
    const navigation = useNavigation();
    const [sheet, show] = useSheet();

    async function finish(change, wording, undo) {
        const outcome = await change;
        report(outcome, wording, undo);
        if (outcome.done.length) onDone?.();
        return outcome;
    }

    async function saveFolder(folder) {
        toast.info(`Packing ${named([folder])}…`);
        const zip = { name: `${folder.name}.zip`, mime: 'application/zip' };
        return downloads.saveRoute(`${routeOf(folder)}/zip`, zip);
    }

    const actions = {
        sheet,
        show,
        /** `flowId` is that of a signing flow which waits for this person. */
        open(item, flowId) {
            if (isFolder(item)) onGo(item.id);
            else if (flowId && connection.getState().online)
                navigation.navigate('Sign', { id: flowId });
            else navigation.navigate('FileViewer', { id: item.id });
        },
        showInFolder: (item) => onGo(locationOf(item)),
        showMenu: (item, options) => show(ItemMenu, { item, actions, ...options }),
        showDetails: (item) =>
            navigation.navigate(isFolder(item) ? 'FolderInfo' : 'DocumentInfo', { id: item.id }),
        share: (item) => show(ShareSheet, { item }),
        sendToChat: (file) => show(SendToChatSheet, { file }),
        exportFile: (file) => downloads.share(file),

        async save(item, options) {
            const isSaved = await (isFolder(item)
                ? saveFolder(item)
                : downloads.save(item, options));
            if (isSaved) toast.success(`${named([item])} saved to this device`);
        },
        addVersion: (file) =>
            show(SourceSheet, {
                title: `New version of ${file.name}`,
                async onPicked([picked]) {
                    await documents.uploads.addVersion(picked, file);
                    toast.info('The new version is on its way');
                },
            }),
        rename: (item) =>
            show(NameSheet, {
                title: 'Rename',
                action: 'Rename',
                item,
                async onSubmit(name) {
                    if (name === item.name) return;
                    await documents.rename(item, name);
                    const onPress = () => documents.rename(item, item.name);
                    toast.success(`Renamed to “${name}”`, { title: 'Undo', onPress });
                },
            }),
        move: (items) => show(MoveSheet, { items, onMoved: onDone }),
        copy: (items) =>
            show(FolderPicker, {
                title: `Copy ${named(items)}`,
                action: 'Copy here',
                items,
                async onChoose({ location, name }) {
                    const outcome = await documents.copy(items, location);
                    if (!outcome.done.length) throw outcome.failed[0].error;
                    await finish(outcome, `copied to ${name}`, (done) =>
                        documents.trash(done.map(({ result }) => result)),
                    );
                },
            }),
        trash: (items) =>
            finish(documents.trash(items), 'moved to the trash', (done) =>
                documents.restore(done.map(({ item }) => item)),
            ),
        star: (items, starred) =>
            finish(documents.star(items, starred), starred ? 'starred' : 'no longer starred'),
        async keep(items) {
            for (const item of items) await documents.kept.add(item);
            toast.success(`${named(items)} will be kept on this device`);
            onDone?.();
        },
        async stopKeeping(item) {
            await documents.kept.remove([item.id]);
            toast.info(`${named([item])} is no longer kept offline`);
        },
    };
    return actions;
}

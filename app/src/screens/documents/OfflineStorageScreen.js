import { useStore } from 'zustand';
import { ActionButton } from '../../components/common/ActionButton.js';
import { RoundButton } from '../../components/common/RoundButton.js';
import { Type } from '../../components/common/Type.js';
import { ItemIcon } from '../../components/documents/ItemIcon.js';
import { Card } from '../../components/ui/Card.js';
import { confirm } from '../../components/ui/confirm.js';
import { Page } from '../../components/ui/Page.js';
import { RecordList } from '../../components/ui/RecordList.js';
import { Row } from '../../components/ui/Row.js';
import { useAction } from '../../hooks/useAction.js';
import { useDocumentActions } from '../../hooks/useDocumentActions.js';
import { useShowLocation } from '../../hooks/useShowLocation.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { isFolder } from '../../stores/documents/locations.js';
import { byteSize, counted, dotted } from '../../utils/wording.js';

const NONE = {
    icon: 'cloud-download-outline',
    tone: 'success',
    title: 'Nothing is kept offline',
    text: 'Choose “Keep offline” in the menu of a file or folder. It then follows new versions.',
};

function stateOf({ item, files, isListed, problem }, versionsHere) {
    if (problem) return problem;
    const here = files.filter(({ id, version }) => versionsHere[id] === version).length;
    if (here < files.length || !isListed)
        return here ? `${here} of ${files.length} files downloaded` : 'Waiting to download';
    const bytes = files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    return dotted('Up to date', isFolder(item) && counted(files.length, 'file'), byteSize(bytes));
}

export const OfflineStorageScreen = () => {
    const { documents, downloads } = useWorkspace();
    const choices = Object.values(useStore(documents.kept, ({ byId }) => byId));
    const { cachedBytes, keptBytes, kept } = useStore(downloads);
    const actions = useDocumentActions({ onGo: useShowLocation() });

    const [stopKeeping] = useAction(actions.stopKeeping);
    const [clearRecent] = useAction(() => downloads.clear());
    const [removeAll] = useAction(async () => {
        const question = {
            title: 'Remove all offline files from this device?',
            text: 'They stay on the server.',
            action: 'Remove',
            danger: true,
        };
        if (!(await confirm(question))) return;
        await documents.kept.remove(choices.map(({ item }) => item.id));
        await downloads.clear({ kept: true });
    });

    const header = (
        <>
            <Card>
                <Type variant="display">{byteSize(cachedBytes + keptBytes)}</Type>
                <Type muted>
                    of files on this device. Clearing deletes nothing from the server.
                </Type>
            </Card>
            <Card flush>
                <Row
                    icon="history"
                    tone="blue"
                    title="Recently opened"
                    detail={byteSize(cachedBytes)}
                    control={
                        <ActionButton
                            kind="text"
                            title="Clear"
                            disabled={!cachedBytes}
                            onPress={clearRecent}
                        />
                    }
                />
                <Row
                    icon="cloud-download"
                    tone="success"
                    title="Kept offline"
                    detail={byteSize(keptBytes)}
                    control={
                        <ActionButton
                            kind="text"
                            title="Remove all"
                            disabled={!choices.length}
                            onPress={removeAll}
                        />
                    }
                />
            </Card>
        </>
    );

    return (
        <Page title="Offline files">
            <RecordList
                items={choices}
                keyExtractor={({ item }) => item.id}
                header={header}
                placeholder={NONE}
                renderItem={({ item, ...choice }) => (
                    <Row
                        leading={<ItemIcon item={item} />}
                        title={item.name}
                        detail={stateOf({ item, ...choice }, kept)}
                        onPress={() => actions.open(item)}
                        control={
                            <RoundButton
                                kind="plain"
                                icon="close"
                                label={`Stop keeping ${item.name}`}
                                onPress={() => stopKeeping(item)}
                            />
                        }
                    />
                )}
            />
        </Page>
    );
};

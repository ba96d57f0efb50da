import { useNavigation } from '@react-navigation/native';
import { useDocumentList } from '../../hooks/useDocumentReads.js';
import { usePeopleById } from '../../hooks/usePeople.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { routeOf } from '../../stores/documents/locations.js';
import { mayEdit } from '../../stores/documents/rights.js';
import { dayAndTime } from '../../utils/dates.js';
import { byteSize, dotted, nameOf } from '../../utils/wording.js';
import { ActionButton } from '../common/ActionButton.js';
import { Type } from '../common/Type.js';
import { StatusBadge } from '../ui/Badges.js';
import { MenuSheet } from '../ui/MenuSheet.js';
import { RecordList } from '../ui/RecordList.js';
import { Row } from '../ui/Row.js';
import { toast } from '../ui/toast.js';
import { MenuButton } from './ItemRow.js';

export const VersionList = ({ item: file, actions }) => {
    const navigation = useNavigation();
    const { documents } = useWorkspace();
    const byId = usePeopleById();
    const versions = useDocumentList(`${routeOf(file)}/versions`);

    function renderVersion({ version, createdById, createdAt, sizeBytes, restoredFrom }) {
        const name = `Version ${version}`;
        const isCurrent = version === file.version;
        const open = () =>
            navigation.navigate('FileViewer', { id: file.id, version: `${version}` });
        async function restore() {
            const restored = await documents.restoreVersion(file, version);
            toast.success(`${name} is back, as version ${restored.version}`);
        }
        const entries = [
            { title: 'Open', icon: 'eye-outline', onPress: open },
            {
                title: 'Save to device',
                icon: 'tray-arrow-down',
                onPress: () => actions.save(file, { version }),
            },
            !isCurrent && { title: 'Restore this version', icon: 'restore', onPress: restore },
        ];
        const showMenu = () => actions.show(MenuSheet, { title: name, actions: entries });

        return (
            <Row
                icon={restoredFrom ? 'restore' : 'file-clock'}
                tone={isCurrent ? 'primary' : 'neutral'}
                title={restoredFrom ? `${name}, from version ${restoredFrom}` : name}
                detail={dotted(
                    dayAndTime(createdAt),
                    byteSize(sizeBytes),
                    nameOf(byId[createdById]),
                )}
                trailing={isCurrent && <StatusBadge text="Current" tone="primary" />}
                onPress={open}
                control={<MenuButton item={{ name }} onPress={showMenu} />}
            />
        );
    }

    return (
        <RecordList
            {...versions}
            keyExtractor={({ version }) => `${version}`}
            renderItem={renderVersion}
            header={
                mayEdit(file) ? (
                    <ActionButton
                        kind="soft"
                        icon="file-upload-outline"
                        title="Upload new version"
                        onPress={() => actions.addVersion(file)}
                    />
                ) : (
                    <Type muted>Only editors see older versions.</Type>
                )
            }
        />
    );
};

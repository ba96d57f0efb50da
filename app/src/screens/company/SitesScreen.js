import { AddButton } from '../../components/ui/AddButton.js';
import { Page } from '../../components/ui/Page.js';
import { RecordList } from '../../components/ui/RecordList.js';
import { Row } from '../../components/ui/Row.js';
import { useMe } from '../../hooks/usePeople.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { dotted } from '../../utils/wording.js';

export const SitesScreen = ({ navigation }) => {
    const store = useWorkspace().sites;
    const sites = [...useRecords(store)].sort((a, b) => a.name.localeCompare(b.name));
    const isAdmin = useMe().role === 'admin';
    const add = isAdmin && { title: 'Add site', onPress: () => navigation.navigate('Site') };

    return (
        <Page title="Sites">
            <RecordList
                items={sites}
                {...useSyncStatus(store)}
                placeholder={{
                    icon: 'map-marker-radius-outline',
                    title: 'No sites yet',
                    text: 'Until there is one, every check-in is flagged as outside.',
                    action: add,
                }}
                renderItem={({ id, name, lat, lng, radiusM }) => (
                    <Row
                        icon="map-marker-radius"
                        title={name}
                        detail={dotted(
                            `${radiusM} m radius`,
                            `${lat.toFixed(4)}, ${lng.toFixed(4)}`,
                        )}
                        chevron={isAdmin}
                        onPress={isAdmin ? () => navigation.navigate('Site', { id }) : undefined}
                    />
                )}
            />
            {add && sites.length > 0 && <AddButton {...add} />}
        </Page>
    );
};

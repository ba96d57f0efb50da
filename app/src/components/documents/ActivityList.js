import { StyleSheet, View } from 'react-native';
import { useDocumentList } from '../../hooks/useDocumentReads.js';
import { usePeopleById } from '../../hooks/usePeople.js';
import { routeOf } from '../../stores/documents/locations.js';
import { dayAndTime } from '../../utils/dates.js';
import { nameOf } from '../../utils/wording.js';
import { Type } from '../common/Type.js';
import { PersonAvatar } from '../ui/Avatar.js';
import { RecordList } from '../ui/RecordList.js';
import { Row } from '../ui/Row.js';

function grantee({ userId, everyone }, people) {
    if (everyone) return 'everyone';
    return userId ? nameOf(people[userId]) : 'a group';
}

const DEEDS = {
    added: () => 'Added it',
    opened: ({ version }) => `Opened version ${version}`,
    downloaded: ({ version }) => (version ? `Downloaded version ${version}` : 'Downloaded it'),
    versionAdded: ({ version }) => `Uploaded version ${version}`,
    versionRestored: ({ version, details }) => `Restored version ${details.from} as ${version}`,
    renamed: ({ details }) => `Renamed it from “${details.from}” to “${details.to}”`,
    copied: () => 'Made a copy',
    moved: () => 'Moved it',
    shared: ({ details }, people) =>
        `Shared it with ${grantee(details, people)} to ${details.role === 'editor' ? 'edit' : 'view'}`,
    unshared: ({ details }, people) => `Stopped sharing it with ${grantee(details, people)}`,
    trashed: () => 'Moved it to the trash',
    restored: () => 'Restored it from the trash',
    confirmed: ({ version }) => `Confirmed version ${version}`,
    handedOver: () => 'Handed it over to a new owner',
};

const DeedList = ({ url, describe, ...list }) => {
    const people = usePeopleById();

    function renderEntry(entry) {
        const person = people[entry.actorId ?? entry.userId];
        return (
            <Row
                leading={<PersonAvatar person={person} />}
                title={nameOf(person)}
                detail={
                    <View style={styles.deed}>
                        <Type>{describe(entry, people)}</Type>
                        <Type variant="caption" muted>
                            {dayAndTime(entry.at)}
                        </Type>
                    </View>
                }
            />
        );
    }
    return <RecordList {...useDocumentList(url)} renderItem={renderEntry} {...list} />;
};

export const ActivityList = ({ item }) => (
    <DeedList
        url={`${routeOf(item)}/activity`}
        describe={(entry, people) => DEEDS[entry.action]?.(entry, people) ?? 'Changed it'}
        placeholder={{ icon: 'history', title: 'Nothing has happened yet' }}
    />
);

export const ConfirmationList = ({ item }) => (
    <DeedList
        url={`${routeOf(item)}/confirmations`}
        describe={(entry) =>
            DEEDS.confirmed(entry) + (entry.version < item.version ? ', an older one' : '')
        }
        placeholder={{
            icon: 'check-decagram-outline',
            tone: 'success',
            title: 'Nobody has confirmed this',
            text: 'Send it to a chat with “Ask to confirm”, and each answer is recorded here.',
        }}
    />
);

const styles = StyleSheet.create({ deed: { gap: 2 } });

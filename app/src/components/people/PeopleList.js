import { useMemo, useState } from 'react';
import { usePeople } from '../../hooks/usePeople.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { capitalized, dotted, nameOf } from '../../utils/wording.js';
import { SearchBox } from '../common/SearchBox.js';
import { PersonAvatar } from '../ui/Avatar.js';
import { RecordList } from '../ui/RecordList.js';
import { Row } from '../ui/Row.js';
import { Tick } from '../ui/Tick.js';

const isActive = (person) => person.active;

const NOBODY = {
    icon: 'account-multiple-outline',
    title: 'No colleagues to choose from',
    text: 'An admin issues accounts in the Directory.',
};

export const PersonRow = ({ person, ...row }) => (
    <Row
        leading={<PersonAvatar person={person} />}
        title={nameOf(person)}
        detail={person && dotted(capitalized(person.role), person.username)}
        {...row}
    />
);

/**
 * The directory with its search box. `include` chooses who is listed: the active, by default. With
 * `selectedIds`, rows are checkboxes. `header` goes below the search box.
 */
export const PeopleList = ({
    include = isActive,
    selectedIds,
    onPress,
    header,
    placeholder = NOBODY,
}) => {
    const [query, setQuery] = useState('');
    const matches = usePeople(query);
    const people = useMemo(() => matches.filter(include), [matches, include]);

    function renderPerson(person) {
        const checked = selectedIds?.includes(person.id);
        const checkbox = selectedIds && {
            role: 'checkbox',
            'aria-checked': checked,
            trailing: <Tick checked={checked} />,
        };
        return (
            <PersonRow
                person={person}
                onPress={() => onPress(person)}
                {...(checkbox ?? { chevron: true })}
            />
        );
    }

    return (
        <RecordList
            items={people}
            renderItem={renderPerson}
            {...useSyncStatus(useWorkspace().people)}
            header={
                <>
                    <SearchBox label="Search colleagues" value={query} onChange={setQuery} />
                    {header}
                </>
            }
            placeholder={
                query
                    ? {
                          icon: 'account-search-outline',
                          title: 'Nobody matches',
                          text: 'Try part of a name, username or email.',
                      }
                    : placeholder
            }
        />
    );
};

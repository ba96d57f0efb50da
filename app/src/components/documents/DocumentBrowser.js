import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAdding } from '../../hooks/useAdding.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useDocumentActions } from '../../hooks/useDocumentActions.js';
import { useDocumentSearch } from '../../hooks/useDocumentSearch.js';
import { useListing } from '../../hooks/useListing.js';
import { useItemSelection } from '../../hooks/useItemSelection.js';
import { useUploadTrouble } from '../../hooks/useUploadTrouble.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { isPlace } from '../../stores/documents/locations.js';
import { space } from '../../theme/index.js';
import { Spinner } from '../common/Spinner.js';
import { Type } from '../common/Type.js';
import { DropZone } from '../files/DropZone.js';
import { AddButton } from '../ui/AddButton.js';
import { Page } from '../ui/Page.js';
import { trailTo } from './Breadcrumbs.js';
import { BrowserMenu } from './BrowserMenu.js';
import { DocumentSearchBox } from './DocumentSearchBox.js';
import { ItemList } from './ItemList.js';
import { LocationBar } from './LocationBar.js';
import { PendingCard } from './PendingCard.js';
import { emptyLook, NO_MATCHES } from './places.js';
import { PlaceTabs } from './PlaceTabs.js';
import { SearchFilters } from './SearchFilters.js';
import { SelectionBar } from './SelectionBar.js';
import { SignaturesDue } from './SignaturesDue.js';

const LOST = {
    icon: 'folder-lock-outline',
    tone: 'neutral',
    title: 'This folder is not available',
    text: 'It was removed, or is no longer shared with you.',
};

const mayBeEmpty = ({ items, failure }) => !items.length && !failure;

const MoreToCome = ({ failure }) =>
    failure ? (
        <Type variant="detail" muted center style={styles.more}>
            The rest of this list will load when the server can be reached.
        </Type>
    ) : (
        <Spinner />
    );

/** A whole screen for one location. With `isTab` it has the places above it. */
export const DocumentBrowser = ({ location, onGo, onBack: onLeave, isTab }) => {
    const { preferences } = useWorkspace().documents;
    const grid = useStore(preferences, (state) => state.grid);
    const { folder, hasMore, failure, list } = useListing(location);
    const trail = trailTo(location, folder);

    const [text, setText] = useState('');
    const [filters, setFilters] = useState({});
    const isSearching = Boolean(text.trim());
    const folderId = filters.isNarrowed ? folder?.id : undefined;
    const search = useDocumentSearch(text, { kind: filters.kind, folderId });
    const shown = isSearching ? search.list : list;
    const scope = isSearching ? 'search' : location;

    function clearSearch() {
        setText('');
        setFilters({});
    }

    function go(to) {
        clearSearch();
        onGo(to);
    }

    const selection = useItemSelection(shown.items, scope);
    const actions = useDocumentActions({ onGo: go, onDone: selection.end });
    const listView = useRef(null);
    const showUploads = () => listView.current?.scrollToTop({ animated: true });
    const adding = useAdding({ location, folder, show: actions.show, onQueued: showUploads });
    const trouble = useUploadTrouble();

    const endSearch = isSearching ? clearSearch : undefined;
    const onBack = selection.chosen ? selection.end : (endSearch ?? onLeave);
    useBackButton(onBack);

    // An empty list has a button of its own, which this one would cover on a small phone.
    const showsAdd = adding.main && !selection.chosen && !isSearching && !mayBeEmpty(list);

    const menu = {
        icon: 'dots-horizontal',
        label: 'More',
        onPress: () => actions.show(BrowserMenu, { folder, actions, onSelect: selection.begin }),
    };
    const header = selection.chosen
        ? {
              title: `${selection.chosen.length} selected`,
              actions: [{ icon: 'select-all', label: 'Select all', onPress: selection.chooseAll }],
          }
        : { title: (!isTab && folder?.name) || 'Documents', actions: [menu] };

    const results = {
        placeholder: NO_MATCHES,
        header: (
            <SearchFilters
                filters={filters}
                folder={folder}
                fromDevice={search.fromDevice}
                onChange={setFilters}
            />
        ),
    };
    const contents = {
        placeholder: { ...emptyLook(location), action: adding.main },
        ...(failure?.status === 404 && {
            failure: null,
            placeholder: {
                ...LOST,
                action: { title: 'Go to My files', onPress: () => go('mine') },
            },
        }),
        contentContainerStyle: styles.contents,
        ListFooterComponent: hasMore ? <MoreToCome failure={failure} /> : null,
        header: (
            <>
                {isPlace(location) && <SignaturesDue />}
                <PendingCard location={location} onRetry={trouble.retry} />
            </>
        ),
    };

    return (
        <Page {...header} onBack={onBack}>
            {isTab && <PlaceTabs place={trail[0]?.id} onGo={go} />}
            <DocumentSearchBox value={text} onChange={setText} />
            {!isSearching && <LocationBar location={location} trail={trail} onGo={go} />}
            <DropZone
                disabled={!adding.takesFiles || isSearching}
                label={`Drop files into ${trail[trail.length - 1]?.name}`}
                onDrop={adding.upload}
            >
                <ItemList
                    key={scope}
                    ref={listView}
                    {...shown}
                    {...(isSearching ? results : contents)}
                    grid={grid && !isSearching}
                    isAway={['search', 'recent', 'starred'].includes(scope)}
                    selection={selection}
                    actions={actions}
                    onDrop={adding.upload}
                />
            </DropZone>
            {selection.chosen && <SelectionBar items={selection.chosen} actions={actions} />}
            {showsAdd && <AddButton {...adding.main} />}
            {actions.sheet}
            {trouble.sheets}
        </Page>
    );
};

const styles = StyleSheet.create({
    contents: { paddingHorizontal: space.page, paddingBottom: 96 },
    more: { padding: 16 },
});

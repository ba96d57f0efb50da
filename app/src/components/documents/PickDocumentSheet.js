import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDocumentSearch } from '../../hooks/useDocumentSearch.js';
import { useListing } from '../../hooks/useListing.js';
import { isFolder } from '../../stores/documents/locations.js';
import { colors } from '../../theme/index.js';
import { RecordList } from '../ui/RecordList.js';
import { Sheet } from '../ui/Sheet.js';
import { Breadcrumbs, trailTo } from './Breadcrumbs.js';
import { DocumentSearchBox } from './DocumentSearchBox.js';
import { ItemRow } from './ItemRow.js';
import { emptyLook, NO_MATCHES } from './places.js';
import { isSharedPlace, PlaceTabs, SharedPills } from './PlaceTabs.js';

export const PickDocumentSheet = ({ onPick, onClose }) => {
    const [location, setLocation] = useState('mine');
    const [text, setText] = useState('');
    const { folder, list } = useListing(location);
    const search = useDocumentSearch(text);
    const isSearching = Boolean(text.trim());
    const trail = trailTo(location, folder);

    function go(to) {
        setLocation(to);
        setText('');
    }

    let header = folder && <Breadcrumbs trail={trail} current={location} onGo={go} />;
    if (isSharedPlace(location)) header = <SharedPills location={location} onGo={go} />;

    return (
        <Sheet tall title="Choose a document" onClose={onClose}>
            <PlaceTabs place={trail[0]?.id} onGo={go} />
            <View style={styles.body}>
                <DocumentSearchBox value={text} onChange={setText} />
                <RecordList
                    key={isSearching || location}
                    {...(isSearching ? search.list : list)}
                    header={isSearching ? null : header}
                    placeholder={isSearching ? NO_MATCHES : emptyLook(location)}
                    renderItem={(item) => (
                        <ItemRow
                            item={item}
                            chevron={isFolder(item)}
                            onPress={() => (isFolder(item) ? go(item.id) : onPick(item))}
                        />
                    )}
                />
            </View>
        </Sheet>
    );
};

const styles = StyleSheet.create({ body: { flex: 1, backgroundColor: colors.page } });

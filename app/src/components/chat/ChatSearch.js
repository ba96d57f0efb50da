import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../../../domain/search.js';
import { space } from '../../theme/index.js';
import { SearchBox } from '../common/SearchBox.js';
import { SearchResults } from './SearchResults.js';

/** A search box over its results, or over `children` while it is empty. */
export const ChatSearch = ({ conversationId, autoFocus, children }) => {
    const [query, setQuery] = useState('');

    return (
        <>
            <View style={styles.box}>
                <SearchBox
                    label={conversationId ? 'Search this chat' : 'Search chats and messages'}
                    value={query}
                    onChange={setQuery}
                    maxLength={MAX_QUERY_LENGTH}
                    autoFocus={autoFocus}
                />
            </View>
            {query.trim() ? (
                <SearchResults query={query.trim()} conversationId={conversationId} />
            ) : (
                children
            )}
        </>
    );
};

const styles = StyleSheet.create({ box: { paddingHorizontal: space.page, paddingTop: space.gap } });

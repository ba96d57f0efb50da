import { StyleSheet } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../../../domain/search.js';
import { space } from '../../theme/index.js';
import { SearchBox } from '../common/SearchBox.js';

export const DocumentSearchBox = (props) => (
    <SearchBox
        label="Search names and contents"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.box}
        {...props}
    />
);

const styles = StyleSheet.create({ box: { marginHorizontal: space.page, marginTop: space.gap } });

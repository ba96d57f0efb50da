import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE } from '../../theme/index.js';
import { Breadcrumbs } from './Breadcrumbs.js';
import { isSharedPlace, SharedPills } from './PlaceTabs.js';
import { SortButton } from './SortButton.js';

export const LocationBar = ({ location, trail, onGo }) => (
    <View style={styles.bar}>
        {isSharedPlace(location) ? (
            <SharedPills location={location} onGo={onGo} />
        ) : (
            <Breadcrumbs trail={trail} current={location} onGo={onGo} />
        )}
        {location !== 'recent' && <SortButton />}
    </View>
);

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        minHeight: TOUCH_SIZE,
        marginTop: 4,
        marginHorizontal: space.page,
    },
});

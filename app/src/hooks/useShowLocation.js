import { useNavigation } from '@react-navigation/native';
import { isPlace } from '../stores/documents/locations.js';
import { useWorkspace } from './useWorkspace.js';

/** For screens above the tabs: shows a folder on a screen of its own, and a place in its tab. */
export function useShowLocation() {
    const navigation = useNavigation();
    const { preferences } = useWorkspace().documents;

    return (location) => {
        if (!isPlace(location))
            return navigation.navigate('Folder', { id: location }, { pop: true });
        preferences.change({ place: location });
        navigation.popTo('Tabs', { screen: 'Documents', params: { screen: 'Place', pop: true } });
    };
}

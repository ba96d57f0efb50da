import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';
import { DocumentBrowser } from '../../components/documents/DocumentBrowser.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { isPlace } from '../../stores/documents/locations.js';

const Stack = createNativeStackNavigator();
const IN_PLACE = { headerShown: false, animation: 'none' };

const LocationScreen = ({ navigation, route }) => {
    const { preferences } = useWorkspace().documents;
    const place = useStore(preferences, (state) => state.place);
    const folderId = route.params?.id;

    function go(to) {
        if (!isPlace(to)) return navigation.navigate('OpenFolder', { id: to }, { pop: true });
        preferences.change({ place: to });
        navigation.popTo('Place');
    }

    return (
        <DocumentBrowser
            isTab
            location={folderId ?? place}
            onGo={go}
            onBack={folderId && (() => navigation.goBack())}
        />
    );
};

/** Each open folder is a screen, so every way of going back returns to the list as it was left. */
export const DocumentsScreen = () => (
    <Stack.Navigator screenOptions={IN_PLACE}>
        <Stack.Screen name="Place" component={LocationScreen} />
        <Stack.Screen
            name="OpenFolder"
            component={LocationScreen}
            getId={({ params }) => params.id}
        />
    </Stack.Navigator>
);

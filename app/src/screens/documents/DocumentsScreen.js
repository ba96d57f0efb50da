import { useStore } from 'zustand';
import { DocumentBrowser } from '../../components/documents/DocumentBrowser.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';

export const DocumentsScreen = () => {
    const { preferences } = useWorkspace().documents;
    const location = useStore(preferences, (state) => state.location);
    const go = (to) => preferences.change({ location: to });

    return <DocumentBrowser isTab location={location} onGo={go} />;
};

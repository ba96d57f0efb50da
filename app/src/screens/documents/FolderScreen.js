import { DocumentBrowser } from '../../components/documents/DocumentBrowser.js';
import { useShowLocation } from '../../hooks/useShowLocation.js';

export const FolderScreen = ({ route }) => (
    <DocumentBrowser location={route.params.id} onGo={useShowLocation()} />
);

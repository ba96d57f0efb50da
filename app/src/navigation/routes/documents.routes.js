import { CompanyStorageScreen } from '../../screens/documents/CompanyStorageScreen.js';
import { FileDetailsScreen, FolderDetailsScreen } from '../../screens/documents/DetailsScreen.js';
import { DocumentsScreen } from '../../screens/documents/DocumentsScreen.js';
import { FolderScreen } from '../../screens/documents/FolderScreen.js';
import { HandOverScreen } from '../../screens/documents/HandOverScreen.js';
import { OfflineStorageScreen } from '../../screens/documents/OfflineStorageScreen.js';
import { ScanScreen } from '../../screens/documents/ScanScreen.js';
import { TrashScreen } from '../../screens/documents/TrashScreen.js';
import { UploadsScreen } from '../../screens/documents/UploadsScreen.js';

export const documentRoutes = [
    {
        name: 'Documents',
        path: {
            path: 'documents',
            initialRouteName: 'Place',
            screens: { Place: '', OpenFolder: ':id' },
        },
        component: DocumentsScreen,
        tab: { position: 3, icon: 'folder-outline', activeIcon: 'folder' },
    },
    { name: 'Folder', path: 'folders/:id', component: FolderScreen },
    { name: 'FolderInfo', path: 'folders/:id/details', component: FolderDetailsScreen },
    { name: 'DocumentInfo', path: 'files/:id/details', component: FileDetailsScreen },
    { name: 'Scan', path: 'scan', component: ScanScreen },
    { name: 'Uploads', path: 'uploads', component: UploadsScreen },
    { name: 'Trash', path: 'trash', component: TrashScreen },
    { name: 'OfflineStorage', path: 'offline-files', component: OfflineStorageScreen },
    { name: 'CompanyStorage', path: 'company-storage', component: CompanyStorageScreen },
    { name: 'HandOver', path: 'hand-over/:id', component: HandOverScreen },
];

import { CameraHost } from '../../components/files/camera.js';
import { FileViewerScreen } from '../../screens/files/FileViewerScreen.js';

export const fileRoutes = [
    { name: 'FileViewer', path: 'files/:id', component: FileViewerScreen },
    { overlay: CameraHost },
];

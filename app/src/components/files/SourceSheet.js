import { useWorkspace } from '../../hooks/useWorkspace.js';
import { MenuSheet } from '../ui/MenuSheet.js';
import { takePhotos } from './camera.js';
import { handOnWithinLimit } from './withinLimit.js';

const ALL_SOURCES = ['camera', 'gallery', 'files'];

/** Asks where a file should come from. It closes at once, and `onPicked` follows unless cancelled. */
export const SourceSheet = (props) => {
    const { title = 'Attach', sources = ALL_SOURCES, extraActions = [], onClose, onPicked } = props;
    const { multiple, scaleDown, facing } = props;
    const { pickers } = useWorkspace().platform;

    const choices = {
        camera: ['Camera', 'camera-outline', () => takePhotos({ facing, scaleDown })],
        gallery: ['Photos', 'image-outline', () => pickers.photos({ multiple, scaleDown })],
        files: ['Files', 'file-outline', () => pickers.files({ multiple })],
    };
    const actions = sources
        .map((source) => choices[source])
        .map(([name, icon, pick]) => ({
            title: name,
            icon,
            onPress: async () => handOnWithinLimit(await pick(), onPicked),
        }));

    return <MenuSheet title={title} actions={[...actions, ...extraActions]} onClose={onClose} />;
};

import { fileKind } from '../../utils/fileKinds.js';
import { IconTile } from '../ui/IconTile.js';

const LOOKS = {
    pdf: { icon: 'file-pdf-box', tone: 'error' },
    image: { icon: 'image', tone: 'violet' },
    text: { icon: 'text-box', tone: 'neutral' },
    csv: { icon: 'file-delimited', tone: 'success' },
    word: { icon: 'file-word-box', tone: 'blue' },
    sheet: { icon: 'file-excel-box', tone: 'success' },
    slides: { icon: 'file-powerpoint-box', tone: 'warning' },
    archive: { icon: 'zip-box', tone: 'neutral' },
    audio: { icon: 'music-box', tone: 'cyan' },
    video: { icon: 'play-box', tone: 'cyan' },
    other: { icon: 'file', tone: 'neutral' },
};

export const fileLook = (file) => LOOKS[fileKind(file)];

export const FileIcon = ({ file, size }) => <IconTile {...fileLook(file)} size={size} />;

import { asPicked } from './blobs.web.js';

// A file dropped beside a target would otherwise replace the app with itself.
for (const event of ['dragover', 'drop']) {
    window.addEventListener(event, (drag) => carriesFiles(drag) && drag.preventDefault());
}

const carriesFiles = ({ dataTransfer }) => dataTransfer.types.includes('Files');
const isFolder = (item) => item.webkitGetAsEntry()?.isDirectory;

/** Reports files dragged over and dropped on a view, until the returned function is called. */
export function watchDrops(view, { onHover, onDrop }) {
    const stopper = new AbortController();
    const on = (event, listener) =>
        view.addEventListener(event, (drag) => carriesFiles(drag) && listener(drag), {
            signal: stopper.signal,
        });

    on('dragover', () => onHover(true));
    on('dragleave', ({ relatedTarget }) => onHover(view.contains(relatedTarget)));
    on('drop', ({ dataTransfer }) => {
        const items = [...dataTransfer.items].filter(({ kind }) => kind === 'file');
        const files = items.filter((item) => !isFolder(item));
        onHover(false);
        onDrop(
            files.map((item) => asPicked(item.getAsFile())),
            { hadFolders: files.length < items.length },
        );
    });
    return () => stopper.abort();
}

import { asPicked } from './blobs.web.js';

const zones = new Map();
let hovered;

const isFolder = (item) => item.webkitGetAsEntry()?.isDirectory;
const zoneAround = (node) => node && (zones.get(node) ?? zoneAround(node.parentNode));

function hover(zone) {
    if (zone === hovered) return;
    hovered?.onHover(false);
    (hovered = zone)?.onHover(true);
}

function onFileDrag(event, listener) {
    window.addEventListener(event, (drag) => {
        if (!drag.dataTransfer.types.includes('Files')) return;
        // Even beside any zone, where the browser would replace the app with the file.
        drag.preventDefault();
        listener(drag);
    });
}

onFileDrag('dragover', ({ target }) => hover(zoneAround(target)));
onFileDrag('dragleave', ({ relatedTarget }) => hover(zoneAround(relatedTarget)));
onFileDrag('drop', ({ target, dataTransfer }) => {
    const items = [...dataTransfer.items].filter(({ kind }) => kind === 'file');
    const picked = items
        .filter((item) => !isFolder(item))
        .map((item) => asPicked(item.getAsFile()));
    hover(null);
    zoneAround(target)?.onDrop(picked, { hadFolders: picked.length < items.length });
});

/** Calls `onHover(isOver)` and `onDrop` for a view, until the returned function is called. */
export function watchDrops(view, listeners) {
    zones.set(view, listeners);
    return () => void zones.delete(view);
}

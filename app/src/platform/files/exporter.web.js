import { blobs } from './blobs.web.js';

const LINK_LIFE_MS = 60_000;

async function save(path, { name }) {
    // A typeless blob would have ".txt" added to a name without an extension.
    const blob = new Blob([await blobs.at(path)], { type: 'application/octet-stream' });
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
    return true;
}

export const exporter = {
    save,
    async share(path, { name, mime }) {
        const files = [new File([await blobs.at(path)], name, { type: mime })];
        if (!navigator.canShare?.({ files })) return save(path, { name });
        return navigator.share({ files }).then(
            () => true,
            // A browser also refuses some types, and any share long after the tap.
            (error) => error.name !== 'AbortError' && save(path, { name }),
        );
    },
};

import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { useStore } from 'zustand';
import { useLocalCopy } from '../../hooks/useLocalCopy.js';
import { useLocalUri } from '../../hooks/useLocalUri.js';
import { useSteadyCallback } from '../../hooks/useSteadyCallback.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';

/**
 * A picture from the server (`fileId`), or of an upload still in the queue (`transferId`). It shows
 * `fallback` until it has one. Without a `label` it is decoration.
 */
export const StoredImage = (props) => {
    const { fileId, transferId, version, variant = 'thumbnail', label, onSize, ...rest } = props;
    const { fallback = null, ...image } = rest;
    const queuedPath = useStore(
        useWorkspace().transfers,
        ({ items }) => transferId && items.find(({ id }) => id === transferId)?.path,
    );
    const { copy } = useLocalCopy({ fileId, version, variant });
    const uri = useLocalUri(copy?.path ?? queuedPath);
    const [unreadable, setUnreadable] = useState(null);

    const reportSize = useSteadyCallback((width, height) => onSize?.({ width, height }));
    const wantsSize = Boolean(onSize);
    useEffect(() => {
        if (uri && wantsSize) Image.getSize(uri, reportSize, () => setUnreadable(uri));
    }, [uri, wantsSize, reportSize]);

    if (!uri || uri === unreadable) return fallback;
    return (
        <Image
            source={{ uri }}
            accessibilityLabel={label}
            aria-hidden={!label}
            onError={() => setUnreadable(uri)}
            {...image}
        />
    );
};

import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { isSameOrder } from '../stores/documents/listings.js';
import { sorted } from '../stores/documents/locations.js';
import { useWorkspace } from './useWorkspace.js';

/** What a location holds, kept up to date: `{folder, hasMore, list}`, with `list` for a `RecordList`. */
export function useListing(location) {
    const { listings, preferences } = useWorkspace().documents;
    const listing = useStore(listings, ({ byLocation }) => byLocation[location]);
    const failure = useStore(listings, ({ failures }) => failures[location]);
    const order = useStore(preferences, (state) => state.order);
    useEffect(() => listings.watch(location), [listings, location]);

    const items = useMemo(() => {
        if (!listing) return [];
        const isInOrder = location === 'recent' || isSameOrder(listing.order, order);
        return isInOrder ? listing.items : sorted(listing.items, order);
    }, [listing, location, order]);

    return {
        folder: listing || failure?.status === 404 ? listing?.folder : listings.foresee(location),
        hasMore: Boolean(listing?.nextCursor || listing?.isCut),
        failure,
        list: {
            items,
            loading: !listing && !failure,
            failure: listing ? null : failure,
            onReload: () => listings.refresh(location),
            onEndReached: () => listings.loadMore(location),
            onEndReachedThreshold: 4,
        },
    };
}

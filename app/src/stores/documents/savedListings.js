import { createStore } from 'zustand/vanilla';

const PREFIX = 'documents/listing/';
const ITEMS_PER_LISTING = 200;
const ITEMS_IN_ALL = 5000;
// So that empty folders also use up the allowance.
const LISTING_WEIGHT = 10;

function shortened(listing) {
    if (listing.pinned || listing.items.length <= ITEMS_PER_LISTING) return listing;
    const items = listing.items.slice(0, ITEMS_PER_LISTING);
    return { ...listing, items, nextCursor: null, isCut: true };
}

/**
 * The listings on this device. State: `{byLocation, failures}`, a listing being `{items, nextCursor,
 * isCut, folder, order, pinned, loadedAt}`. Those neither pinned nor `isOpen` give way, oldest first.
 */
export function createSavedListings({ cache, lifecycle }, isOpen) {
    const store = createStore(() => ({ byLocation: {}, failures: {} }));
    const all = () => Object.entries(store.getState().byLocation);
    const get = (location) => store.getState().byLocation[location];

    lifecycle.on('load', async () => {
        const keys = await cache.keys(PREFIX);
        const listings = await Promise.all(keys.map((key) => cache.read(key)));
        const entries = keys.map((key, index) => [key.slice(PREFIX.length), listings[index]]);
        store.setState({ byLocation: Object.fromEntries(entries.filter(([, found]) => found)) });
    });

    function put(location, listing) {
        store.setState(({ byLocation }) => ({
            byLocation: { ...byLocation, [location]: listing },
        }));
        cache.write(PREFIX + location, shortened(listing));
    }

    function drop(location) {
        const { [location]: dropped, ...byLocation } = store.getState().byLocation;
        if (!dropped) return;
        store.setState({ byLocation });
        cache.remove(PREFIX + location);
    }

    function trim() {
        const spare = all()
            .filter(([location, { pinned }]) => !pinned && !isOpen(location))
            .sort(([, a], [, b]) => b.loadedAt - a.loadedAt);
        let weight = 0;
        for (const [location, listing] of spare) {
            const short = shortened(listing);
            weight += short.items.length + LISTING_WEIGHT;
            if (weight > ITEMS_IN_ALL) drop(location);
            else if (short !== listing) put(location, short);
        }
    }

    return {
        store,
        all,
        get,
        put,
        drop,
        trim,
        setFailure(location, failure) {
            const { failures } = store.getState();
            if (failures[location] === failure) return;
            store.setState({ failures: { ...failures, [location]: failure } });
        },
        /** `change(item, location)` gives the item to hold in its stead, or nothing to remove it. */
        changeItems(change) {
            for (const [location, listing] of all()) {
                const items = listing.items.map((item) => change(item, location));
                if (items.every((item, index) => item === listing.items[index])) continue;
                put(location, { ...listing, items: items.filter(Boolean) });
            }
        },
    };
}

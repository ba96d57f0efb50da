import { createStore } from 'zustand/vanilla';
import { createEdits } from './edits.js';
import { createKeptOffline } from './keptOffline.js';
import { createListings } from './listings.js';
import { removeWhatIsLost } from './lostAccess.js';
import { createPreferences } from './preferences.js';
import { repeatable } from './repeatable.js';
import { createScans } from './scans.js';
import { searchDocuments } from './search.js';
import { createUploads } from './uploads.js';

/** State: `{changeCount}`, which rises when what a screen read from the server may be out of date. */
export function addDocuments(workspace) {
    const { lifecycle, sync } = workspace;
    const store = createStore(() => ({ changeCount: 0 }));
    const preferences = createPreferences(workspace);
    const listings = createListings(workspace, preferences);
    const kept = createKeptOffline(workspace, listings);

    function showChanges() {
        store.setState(({ changeCount }) => ({ changeCount: changeCount + 1 }));
        return listings.refreshOpen();
    }

    const checkAccess = repeatable(lifecycle, () => removeWhatIsLost(workspace, listings));

    // The cursor is not saved, so that a check which a closed app left undone is made at its next start.
    let cursor = null;
    sync.addSource('documents', {
        cursor: () => cursor,
        apply({ changed, accessChanged }, newCursor) {
            cursor = newCursor;
            if (accessChanged) checkAccess();
            if (!changed) return;
            showChanges();
            kept.update();
        },
    });
    lifecycle.on('resume', () => void showChanges());

    function records() {
        const chosen = Object.values(kept.getState().byId).map(({ item }) => item);
        const all = [...listings.records(), ...chosen];
        return [...new Map(all.map((item) => [item.id, item])).values()];
    }

    workspace.documents = {
        ...store,
        ...createEdits(workspace, listings, showChanges),
        preferences,
        listings,
        kept,
        uploads: createUploads(workspace, showChanges),
        scans: createScans(workspace, showChanges),
        /** The record as it was last listed on this device, if it was. */
        findSaved: (id) => records().find((item) => item.id === id),
        search: (query, from) => searchDocuments(workspace, records, query, from),
    };
}

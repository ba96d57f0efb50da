import { createStore } from 'zustand/vanilla';
import { invalid, isTemporary } from '../../../../domain/errors.js';
import { readAllJson } from '../../utils/storedJson.js';
import { counted } from '../../utils/wording.js';
import { MAX_KEPT_ITEMS } from './listings.js';
import { isFolder } from './locations.js';
import { stillVisible } from './lostAccess.js';
import { repeatable } from './repeatable.js';

const tooMany = () =>
    invalid(`At most ${counted(MAX_KEPT_ITEMS, 'item')} in one folder can be kept offline`);

/**
 * The files and folders that this person chose to keep offline. State: `{byId}`, each `{item,
 * files: [{id, version, sizeBytes}], isListed?, problem?}`. Each has its own key on disk, so that two browser
 * tabs agree.
 */
export function createKeptOffline(workspace, listings) {
    const { http, downloads, lifecycle } = workspace;
    const disk = workspace.openDisk('kept-documents');
    const store = createStore(() => ({ byId: {} }));

    const load = async () => store.setState({ byId: await readAllJson(disk) });

    async function save(item, files, status) {
        const summaries = files.map(({ id, version, sizeBytes }) => ({ id, version, sizeBytes }));
        await disk.setItem(item.id, JSON.stringify({ item, files: summaries, ...status }));
        await load();
    }

    async function contentsOf(root) {
        const folders = isFolder(root) ? [root] : [];
        const files = isFolder(root) ? [] : [root];
        for (let next = 0; next < folders.length; next += 1) {
            const { items, nextCursor } = await listings.pin(folders[next]);
            for (const item of items) (isFolder(item) ? folders : files).push(item);
            if (nextCursor || folders.length + files.length > MAX_KEPT_ITEMS + 1) throw tooMany();
        }
        return { folders, files };
    }

    // One kept while the server was still reading it lacks its preview.
    function isHere({ id, version, name, processing }) {
        const held = downloads.getState().kept[id] === version && downloads.recall(id, version);
        return Boolean(held) && held.name === name && held.processing === processing;
    }

    const isChosen = async (id) => Boolean(await disk.getItem(id));

    /** Brings one choice up to date, and gives the ids of its folders. */
    async function follow(root, isRunning) {
        const note = async (...state) => (await isChosen(root.id)) && save(root, ...state);
        let { files } = store.getState().byId[root.id] ?? { files: [] };
        let folders = [];
        let problem = null;
        const excuse = (error) => {
            if (isTemporary(error)) throw error;
            problem = error.message;
        };
        try {
            ({ folders, files } = await contentsOf(root));
            await note(files, { isListed: true });
            for (const file of files) {
                if (isRunning() && !isHere(file) && (await isChosen(root.id)))
                    await downloads.keep(file).catch(excuse);
            }
        } catch (error) {
            excuse(error);
        }
        if (problem) await note(files, { problem });
        return folders.map(({ id }) => id);
    }

    async function releaseUnchosen() {
        await load();
        const chosen = Object.values(store.getState().byId);
        const wanted = new Set(chosen.flatMap(({ files }) => files.map(({ id }) => id)));
        for (const id of Object.keys(downloads.getState().kept)) {
            if (!wanted.has(id)) await downloads.release(id);
        }
    }

    const update = repeatable(lifecycle, async (isRunning) => {
        const ids = await disk.getAllKeys();
        const visible = await stillVisible(http, ids);
        await disk.removeMany(ids.filter((id) => !visible.has(id)));
        await load();
        const folderIds = [];
        for (const root of visible.values()) folderIds.push(...(await follow(root, isRunning)));
        listings.unpinAllBut(new Set(folderIds));
        await releaseUnchosen();
    });
    lifecycle.on('load', load);

    return {
        ...store,
        update,
        /** Works offline too: the download follows when the connection returns. */
        async add(item) {
            if (item.itemCount > MAX_KEPT_ITEMS) throw tooMany();
            await save(item, isFolder(item) ? [] : [item]);
            update();
        },
        async remove(ids) {
            await disk.removeMany(ids);
            await releaseUnchosen();
            update();
        },
    };
}

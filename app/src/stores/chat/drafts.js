import { readAllJson } from '../../utils/storedJson.js';

/** Drafts have storage of their own, since they cannot be fetched again and so are never evicted. */
export function createDrafts({ openDisk, lifecycle }, store) {
    const disk = openDisk('drafts');
    let saving = Promise.resolve();
    let stopped = false;

    lifecycle.on('load', async () => store.setState({ drafts: await readAllJson(disk) }));
    lifecycle.on('stop', () => {
        stopped = true;
        return saving;
    });

    return function saveDraft(conversationId, draft) {
        // A composer that saves as it closes must not write after a sign-out has erased the disk.
        if (stopped) return;
        const { [conversationId]: before, ...others } = store.getState().drafts;
        const isEmpty = !Object.values(draft ?? {}).some(Boolean);
        if (isEmpty && !before) return;
        store.setState({ drafts: isEmpty ? others : { ...others, [conversationId]: draft } });
        const write = () =>
            isEmpty
                ? disk.removeItem(conversationId)
                : disk.setItem(conversationId, JSON.stringify(draft));
        saving = saving.then(write).catch((error) => console.warn(error));
    };
}

import { createStore } from 'zustand/vanilla';
import { withChange } from '../../../../domain/notifications.js';
import { createRecordStore } from '../records.js';

const CHANGE = 'notificationSettings:change';

/** State: `{loaded, settings}`, with the changes that wait in the outbox already made. */
export function createSettingsStore(workspace) {
    const { http, outbox, sync } = workspace;
    const saved = createRecordStore(workspace, 'notificationSettings');
    const store = createStore(() => ({ loaded: false, settings: null }));

    function recompute() {
        const { own } = saved.getState().byId;
        if (!own) return;
        const waiting = outbox
            .getState()
            .items.filter((item) => item.type === CHANGE && !item.failure);
        const settings = waiting.map(({ payload }) => payload).reduce(withChange, own);
        store.setState({ loaded: true, settings });
    }
    saved.subscribe(recompute);
    outbox.subscribe(recompute);

    outbox.define(CHANGE, {
        describe: () => 'Notification settings',
        async send(change, stamp) {
            await http.patch('/notification-settings', { ...change, ...stamp });
            await sync.pull();
        },
    });
    return { ...store, change: (change) => outbox.add(CHANGE, change) };
}

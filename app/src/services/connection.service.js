import { createStore } from 'zustand/vanilla';
import { OFFLINE } from '../../../domain/errors.js';

/** Whether our server can be reached, which is all that "online" means. State: `{online}`. */
export function createConnection() {
    const store = createStore(() => ({ online: true }));
    const report = (online) => store.getState().online !== online && store.setState({ online });

    return {
        ...store,
        report,
        async watch(request) {
            try {
                const reply = await request;
                report(true);
                return reply;
            } catch (error) {
                if (error.status || error.code === OFFLINE) report(error.code !== OFFLINE);
                throw error;
            }
        },
    };
}

import { createHost } from './host.js';
import { endHostedCalls, tendCalls, followMembers, unseatSessions } from './upkeep.js';

const TEND_MS = 1000;

export function setup(context) {
    const { hooks, log } = context;
    context.callHost = createHost(context);

    hooks.add('sessions:ended', (tx, sessionIds) => unseatSessions(context, tx, sessionIds));
    hooks.add('group:membersChanged', (tx, change) => followMembers(context, tx, change));

    const warn = (err) => log.warn({ err }, 'could not tend calls');
    let timer;
    let tending = null;
    function tend() {
        tending ??= tendCalls(context)
            .catch(warn)
            .finally(() => (tending = null));
        return tending;
    }

    hooks.add('server:starting', async () => {
        await context.callHost.start();
        await tend();
        timer = setInterval(tend, TEND_MS);
    });
    hooks.add('server:stopping', async () => {
        if (!timer) return;
        clearInterval(timer);
        await tending;
        context.callHost.stop();
        await endHostedCalls(context).catch(warn);
    });
}

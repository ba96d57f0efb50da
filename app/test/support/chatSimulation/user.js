import { Refusal } from '../../../../domain/errors.js';
import { chatOf } from '../chat.js';
import { startPhone } from '../phone.js';
import { checkTimelines } from './compare.js';

/** What a bad link does to one request or frame, if anything. */
function badLink(random, proxy, tally) {
    const fault = (name, effect) => (tally(name), effect);
    return ({ kind, event }) => {
        if (random.chance(0.08)) return fault('delays', { delayMs: random.below(40) });
        if (random.chance(0.03)) return fault('repeats', { repeat: true });
        if (!random.chance(kind === 'http' ? 0.02 : 0.03)) return undefined;
        if (kind === 'http') {
            return fault('drops', random.chance(0.5) ? { drop: true } : { dropReply: true });
        }
        // The link then breaks, as it would, rather than leave the sender to its timeout.
        if (kind === 'up' || event === 'ack') setTimeout(proxy.cutLinks, random.below(40));
        return fault('drops', { drop: true });
    };
}

/** One person's phone, with the conversation that is on its screen. */
export async function startUser(world, person, name) {
    const { server, linkRandom, tally, problems, onRefused } = world;
    const clockSkewMs = (linkRandom.below(21) - 10) * 60_000;
    const phone = await startPhone(null, server, person, { clockSkewMs });
    let close = null;

    function observe() {
        const { chat, outbox, sync } = phone.workspace;
        chat.subscribe((state, before) => {
            try {
                if (state.timelines !== before.timelines) checkTimelines(state);
            } catch (error) {
                problems.push(error);
            }
        });
        outbox.subscribe(({ items }) => items.filter(({ failure }) => failure).forEach(onRefused));
        sync.subscribe(({ failure }) => {
            if (failure && !(failure instanceof Refusal)) problems.push(failure);
        });
    }
    observe();

    const user = {
        id: person.id,
        name,
        person,
        phone,
        document: person.document,
        drafts: {},
        shownId: null,
        show(id) {
            close?.();
            user.shownId = id;
            close = chatOf(phone).open(id);
        },
        setFaulty(isFaulty) {
            phone.proxy.fault = isFaulty ? badLink(linkRandom, phone.proxy, tally) : null;
        },
        /** A kill loses what the cache had not yet written. */
        async restart({ isKill }) {
            const cache = phone.platform.storage.open(`${phone.workspace.account.scope}-cache`);
            const written = await cache.getMany(await cache.getAllKeys());
            await phone.restart(async () => {
                if (isKill) await cache.clear().then(() => cache.setMany(written));
            });
            close = user.shownId = null;
            observe();
        },
    };
    return user;
}

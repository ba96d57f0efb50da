import { counted, cutShort } from '../../utils/wording.js';
import { toast } from '../ui/toast.js';

const SHOWN_LENGTH = 40;

export const quoted = (name) => `“${cutShort(name, SHOWN_LENGTH)}”`;

export const named = (items) =>
    items.length === 1 ? quoted(items[0].name) : counted(items.length, 'item');

const itemsOf = (entries) => entries.map(({ item }) => item);

function failureText(failed) {
    return `${named(itemsOf(failed))}: ${failed[0].error.message}`;
}

/** Tells the outcome of a change to several items. `undo(done)` gives an outcome of its own. */
export function report({ done, failed }, wording, undo) {
    async function onPress() {
        const undone = await undo(done);
        if (undone.failed.length) toast.error(failureText(undone.failed));
    }
    if (!done.length) return toast.error(failureText(failed));
    const action = undo && { title: 'Undo', onPress };
    const success = `${named(itemsOf(done))} ${wording}`;
    if (failed.length) toast.error(`${success}. Not ${failureText(failed)}`, action);
    else toast.success(success, action);
}

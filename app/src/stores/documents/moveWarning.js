import { counted } from '../../utils/wording.js';

const NAMES_SHOWN = 6;

function listed(names) {
    const rest = names.length - NAMES_SHOWN;
    const parts = rest > 1 ? [...names.slice(0, NAMES_SHOWN), counted(rest, 'other')] : names;
    const last = parts[parts.length - 1];
    return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${last}` : last;
}

/** The sentences to read before a move, from the server's previews. None if nobody is affected. */
export function moveWarning(previews, myId, nameOfId) {
    const any = (isTrue) => previews.some(isTrue);
    function people(side, change, effect, forEveryone) {
        if (any(({ everyone }) => everyone === change)) return forEveryone;
        const ids = new Set(previews.flatMap((preview) => preview[side].map((p) => p.userId)));
        ids.delete(myId);
        return ids.size > 0 && `${listed([...ids].map(nameOfId).sort())} ${effect}.`;
    }

    return [
        people('gains', 'gains', 'will gain access', 'Everyone in the company will gain access.'),
        people(
            'losses',
            'loses',
            'will lose access',
            'It will no longer be open to the whole company.',
        ),
        any(({ ownerChanges }) => ownerChanges) &&
            'What you move will belong to the owner of its new folder.',
        any(({ yourRole }) => !yourRole) && 'You will lose access yourself.',
    ].filter(Boolean);
}

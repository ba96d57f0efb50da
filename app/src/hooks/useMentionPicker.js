import { useState } from 'react';
import { EVERYONE, mentionText } from '../../../domain/chatText.js';
import { completeMention, mentionBeingTyped } from '../../../domain/markupTyping.js';
import { matchesTerms, queryTerms } from '../../../domain/search.js';
import { useWorkspace } from './useWorkspace.js';

const MOST_SHOWN = 20;

/**
 * Offers a group's members after an "@". Each choice is `{id, person?}`; `EVERYONE` has no person.
 */
export function useMentionPicker({ isGroup, memberIds }, { text, type }) {
    const { people, userId } = useWorkspace();
    const [typed, setTyped] = useState(null);
    const [selection, setSelection] = useState();
    const members = () => memberIds.map((id) => people.getState().byId[id]).filter(Boolean);

    function choicesFor({ query }) {
        const terms = queryTerms(query);
        const fits = (name) => !query || (terms.length > 0 && matchesTerms(name, terms));
        const colleagues = members()
            .filter(({ id, active }) => active && id !== userId)
            .filter(({ fullName, username }) => fits(`${fullName} ${username}`))
            .sort((a, b) => a.fullName.localeCompare(b.fullName))
            .slice(0, MOST_SHOWN)
            .map((person) => ({ id: person.id, person }));
        return fits(EVERYONE) ? [...colleagues, { id: EVERYONE }] : colleagues;
    }

    return {
        choices: isGroup && typed?.text === text ? choicesFor(typed) : [],
        pick({ person }) {
            const mention = person ? mentionText(person, members()) : `@${EVERYONE}`;
            const completed = completeMention(text, typed, mention);
            type(completed.text);
            setTyped(null);
            setSelection({ start: completed.caret, end: completed.caret });
        },
        input: {
            selection,
            onSelectionChange: () => setSelection(undefined),
            onChangeText(next) {
                const mention = mentionBeingTyped(text, next);
                setTyped(mention && { ...mention, text: next });
                setSelection(undefined);
                type(next);
            },
        },
    };
}

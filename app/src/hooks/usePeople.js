import { useMemo } from 'react';
import { useStore } from 'zustand';
import { foldText } from '../../../domain/text.js';
import { useWorkspace } from './useWorkspace.js';

export const usePeopleById = () => useStore(useWorkspace().people, ({ byId }) => byId);

export const usePerson = (id) => useStore(useWorkspace().people, ({ byId }) => byId[id]);

export const useMe = () => usePerson(useWorkspace().userId);

/** Everyone in the company by name, leavers included, who matches each word of `query`. */
export function usePeople(query = '') {
    const byId = usePeopleById();
    const entries = useMemo(
        () =>
            Object.values(byId)
                .map((person) => {
                    const { fullName, username, email, phone } = person;
                    return { person, text: foldText([fullName, username, email, phone].join(' ')) };
                })
                .sort((a, b) => (a.text < b.text ? -1 : 1)),
        [byId],
    );
    return useMemo(() => {
        const words = foldText(query).split(/\s+/);
        return entries
            .filter(({ text }) => words.every((word) => text.includes(word)))
            .map(({ person }) => person);
    }, [entries, query]);
}

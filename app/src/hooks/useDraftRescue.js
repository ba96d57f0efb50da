import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSteadyCallback } from './useSteadyCallback.js';
import { useWorkspace } from './useWorkspace.js';

// By workspace, so that nothing outlives a sign-in or reaches the next person.
const rescued = new WeakMap();

/** What was typed into a form that vanished under its user is back when that form next opens. */
export function useDraftRescue(form, isUnsent) {
    const [workspace, navigation, route] = [useWorkspace(), useNavigation(), useRoute()];
    const { getValues, setValue } = form;
    const key = JSON.stringify([route.name, route.params, Object.keys(getValues())]);

    const findLostValues = useSteadyCallback(() => {
        const isStillOpen = navigation.getState().routes.some((open) => open.key === route.key);
        return isUnsent && isStillOpen && !form.isSending() ? form.edited(getValues()) : null;
    });

    useEffect(() => {
        if (!rescued.has(workspace)) rescued.set(workspace, new Map());
        const drafts = rescued.get(workspace);
        const draft = drafts.get(key) ?? {};
        drafts.delete(key);
        for (const [name, value] of Object.entries(draft)) {
            setValue(name, value, { shouldDirty: true });
        }
        return () => {
            const lost = findLostValues();
            // A draft that itself breaks the screen is not offered for ever.
            if (lost && JSON.stringify(lost) !== JSON.stringify(draft)) drafts.set(key, lost);
        };
    }, [workspace, key, setValue, findLostValues]);
}

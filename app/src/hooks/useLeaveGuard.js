import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { confirm } from '../components/ui/confirm.js';
import { useDraftRescue } from './useDraftRescue.js';

const DISCARD_QUESTION = { title: 'Discard your changes?', action: 'Discard', danger: true };

/** Asks before leaving a screen whose form has unsent changes, and keeps them if it crashes. */
export function useLeaveGuard(form) {
    const navigation = useNavigation();
    const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });
    const isUnsent = isDirty && !isSubmitSuccessful;

    useDraftRescue(form, isUnsent);
    usePreventRemove(isUnsent, async ({ data }) => {
        if (form.isSending() || (await confirm(DISCARD_QUESTION))) navigation.dispatch(data.action);
    });
}

/** A sheet's `onClose` that first asks, if something was typed into its form. */
export function useCloseGuard(form, onClose) {
    const { isDirty } = useFormState({ control: form.control });
    return async () => {
        if (!isDirty || (await confirm(DISCARD_QUESTION))) onClose();
    };
}

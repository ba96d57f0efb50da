import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { confirm } from '../components/ui/confirm.js';

/** Asks before leaving a screen whose form has unsent changes. */
export function useLeaveGuard(form) {
    const navigation = useNavigation();
    const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });

    usePreventRemove(isDirty && !isSubmitSuccessful, async ({ data }) => {
        const question = { title: 'Discard your changes?', action: 'Discard', danger: true };
        if (form.isSending() || (await confirm(question))) navigation.dispatch(data.action);
    });
}

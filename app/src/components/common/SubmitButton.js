import { useFormState } from 'react-hook-form';
import { Notice } from '../ui/Notice.js';
import { ActionButton } from './ActionButton.js';

/** The foot of a form: why it was refused, if no field says so, and its button. */
export const SubmitButton = ({ form, ...props }) => {
    const { errors, isSubmitting } = useFormState({ control: form.control });
    return (
        <>
            {errors.root && <Notice tone="error" text={errors.root.message} />}
            <ActionButton busy={isSubmitting} onPress={form.submit} {...props} />
        </>
    );
};

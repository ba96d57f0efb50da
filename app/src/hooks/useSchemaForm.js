import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A react-hook-form checked by a schema from domain/, with `submit` added. A refusal from
 * `onSubmit(values)` shows by its field, or else in `SubmitButton`; what was typed stays.
 */
export function useSchemaForm({ schema, defaults, onSubmit }) {
    const form = useForm({ resolver: zodResolver(schema), defaultValues: defaults });
    const working = useRef(false);

    const send = form.handleSubmit(async (values) => {
        try {
            await onSubmit(values);
        } catch (error) {
            const ours = Object.entries(error.fields ?? {}).filter(([name]) => name in defaults);
            // The focus scrolls to the field, which may be a screen away from the button.
            for (const [name, message] of ours) {
                form.setError(name, { message }, { shouldFocus: true });
            }
            if (!ours.length) form.setError('root', { message: error.message });
        }
    });

    // One field can put another right, as an earlier first day does the last. A refusal by the
    // server has no `type`, and stays until its own field changes.
    const { subscribe, trigger } = form;
    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback({ errors, name }) {
                    const others = Object.keys(errors).filter(
                        (other) => other !== name && errors[other].type,
                    );
                    if (name && others.length) trigger(others);
                },
            }),
        [subscribe, trigger],
    );

    /** Those of `values` that were edited, so that a form left open undoes nobody else's change. */
    const edited = (values) =>
        Object.fromEntries(
            Object.entries(values).filter(([name]) => form.getFieldState(name).isDirty),
        );

    async function submit() {
        if (working.current) return;
        working.current = true;
        await send().finally(() => (working.current = false));
    }
    return { ...form, submit, edited, isSending: () => working.current };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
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
            for (const [name, message] of ours) form.setError(name, { message });
            if (!ours.length) form.setError('root', { message: error.message });
        }
    });

    async function submit() {
        if (working.current) return;
        working.current = true;
        await send().finally(() => (working.current = false));
    }
    return { ...form, submit, isSending: () => working.current };
}

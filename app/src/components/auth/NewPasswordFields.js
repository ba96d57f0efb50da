import { MIN_PASSWORD_LENGTH } from '../../../../domain/accounts.js';
import { FormField } from '../common/FormField.js';
import { z } from 'zod';

/** Adds to a schema with `newPassword` the check that it was typed twice alike. */
export const typedTwice = (schema) =>
    schema
        .extend({ repeated: z.string() })
        .refine((values) => values.repeated === values.newPassword, {
            path: ['repeated'],
            error: 'The two passwords differ',
        });

export const NewPasswordFields = ({ form }) => (
    <>
        <FormField
            form={form}
            name="newPassword"
            label="New password"
            hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
            secret
            autoComplete="new-password"
        />
        <FormField
            form={form}
            name="repeated"
            label="Repeat it"
            secret
            autoComplete="new-password"
            onSubmitEditing={form.submit}
        />
    </>
);

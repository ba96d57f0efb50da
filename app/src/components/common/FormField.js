import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Labelled } from './Labelled.js';
import { RoundButton } from './RoundButton.js';
import { TextBox } from './TextBox.js';

/** For usernames, codes, addresses and passwords, which a keyboard must not improve. */
export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

/** A labelled text input of a `useSchemaForm`. A `secret` one is hidden until its eye is tapped. */
export const FormField = ({ form, name, label, hint, secret, ...props }) => {
    const { field, fieldState } = useController({ control: form.control, name });
    const [revealed, setRevealed] = useState(false);
    const eye = secret && (
        <RoundButton
            kind="plain"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            onPress={() => setRevealed(!revealed)}
        />
    );

    return (
        <Labelled label={label} error={fieldState.error?.message} hint={hint}>
            <TextBox
                ref={field.ref}
                label={label}
                value={field.value ?? ''}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                invalid={fieldState.invalid}
                secureTextEntry={secret && !revealed}
                after={eye}
                {...(secret && AS_TYPED)}
                {...props}
            />
        </Labelled>
    );
};

import { useEffect } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { colors, tones } from '../../theme/index.js';
import { RoundButton } from './RoundButton.js';
import { TextBox } from './TextBox.js';
import { Type } from './Type.js';

/** One text field with a button, which empties itself after adding its text to a list. */
export const QuickEntry = ({ schema, name, label, action, onAdd, ...input }) => {
    const form = useSchemaForm({
        schema,
        defaults: { [name]: '' },
        onSubmit: (values) => onAdd(values[name]),
    });
    const { field } = useController({ control: form.control, name });
    const { errors, isSubmitSuccessful } = useFormState({ control: form.control });
    const { reset } = form;
    const error = (errors[name] ?? errors.root)?.message;
    const isEmpty = !field.value.trim();
    const add = () => isEmpty || form.submit();

    useLeaveGuard(form);
    useEffect(() => {
        if (isSubmitSuccessful) reset();
    }, [isSubmitSuccessful, reset]);

    return (
        <View style={styles.entry}>
            <TextBox
                label={label}
                placeholder={label}
                value={field.value}
                onChangeText={field.onChange}
                onSubmitEditing={add}
                // The browser's TextInput does not know `submitBehavior`.
                blurOnSubmit={false}
                invalid={Boolean(error)}
                after={
                    <RoundButton
                        {...action}
                        kind="plain"
                        color={colors.primary}
                        disabled={isEmpty}
                        onPress={add}
                        style={styles.button}
                    />
                }
                {...input}
            />
            {error ? (
                <Type variant="detail" role="alert" color={tones.error.text}>
                    {error}
                </Type>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    entry: { padding: 12, gap: 6 },
    button: { alignSelf: 'flex-end' },
});

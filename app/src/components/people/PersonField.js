import { useState } from 'react';
import { useController } from 'react-hook-form';
import { usePerson } from '../../hooks/usePeople.js';
import { nameOf } from '../../utils/wording.js';
import { PickerField } from '../common/PickerField.js';
import { Sheet } from '../ui/Sheet.js';
import { PeopleList } from './PeopleList.js';

/** A form field that holds one colleague's id. An `optional` one can be cleared to null. */
export const PersonField = ({ form, name, label, hint, include, optional }) => {
    const { field, fieldState } = useController({ control: form.control, name });
    const person = usePerson(field.value);
    const [picking, setPicking] = useState(false);

    function pick({ id }) {
        field.onChange(id);
        setPicking(false);
    }

    return (
        <>
            <PickerField
                label={label}
                icon="account-outline"
                text={person && nameOf(person)}
                placeholder={optional ? 'Nobody' : 'Choose a colleague'}
                error={fieldState.error?.message}
                hint={hint}
                onPress={() => setPicking(true)}
                onClear={optional ? () => field.onChange(null) : undefined}
            />
            {picking && (
                <Sheet tall title={label} onClose={() => setPicking(false)}>
                    <PeopleList include={include} onPress={pick} />
                </Sheet>
            )}
        </>
    );
};

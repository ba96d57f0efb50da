import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, fieldFrame, TOUCH_SIZE } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Labelled } from './Labelled.js';
import { Touch } from './Touch.js';
import { Type } from './Type.js';

/** Outlined tiles for a short choice. Each option is `{value, label, icon?}`. */
export const ChoiceTiles = ({ label, options, value, onChange }) => (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {options.map((option) => {
            const chosen = option.value === value;
            const color = chosen ? colors.primary : colors.textSoft;
            return (
                <Touch
                    key={option.value}
                    role="radio"
                    label={option.label}
                    aria-checked={chosen}
                    onPress={() => onChange(option.value)}
                    style={[styles.tile, chosen && styles.chosen]}
                >
                    {option.icon && <Icon name={option.icon} color={color} />}
                    <Type variant="label" color={color} center>
                        {option.label}
                    </Type>
                </Touch>
            );
        })}
    </View>
);

export const ChoiceField = ({ form, name, label, hint, options }) => {
    const { field, fieldState } = useController({ control: form.control, name });
    return (
        <Labelled label={label} error={fieldState.error?.message} hint={hint}>
            <ChoiceTiles
                label={label}
                options={options}
                value={field.value}
                onChange={field.onChange}
            />
        </Labelled>
    );
};

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', gap: 8 },
    tile: {
        flex: 1,
        minHeight: TOUCH_SIZE,
        paddingVertical: 8,
        paddingHorizontal: 2,
        gap: 2,
        alignItems: 'center',
        justifyContent: 'center',
        ...fieldFrame,
    },
    chosen: { borderColor: colors.primary, backgroundColor: colors.primaryPale },
});

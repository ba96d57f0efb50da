import { RoundButton } from './RoundButton.js';
import { TextBox } from './TextBox.js';

export const SearchBox = ({ label, value, onChange, ...props }) => (
    <TextBox
        label={label}
        placeholder={label}
        icon="magnify"
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        after={
            value ? (
                <RoundButton kind="plain" icon="close" label="Clear" onPress={() => onChange('')} />
            ) : null
        }
        {...props}
    />
);

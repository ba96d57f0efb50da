import { useState } from 'react';
import { RoundButton } from './RoundButton.js';
import { TextBox } from './TextBox.js';

export const SearchBox = ({ label, value, onChange, ...props }) => {
    // In a sheet `value` arrives a render late, and a phone would meanwhile undo the keystroke,
    // which moves the cursor and breaks a word that is being composed.
    const [typed, setTyped] = useState({ text: value, over: value });
    if (typed.over !== value) setTyped({ text: value, over: value });

    function change(text) {
        setTyped({ text, over: value });
        onChange(text);
    }

    return (
        <TextBox
            label={label}
            placeholder={label}
            icon="magnify"
            value={typed.text}
            onChangeText={change}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            after={
                value ? (
                    <RoundButton
                        kind="plain"
                        icon="close"
                        label="Clear"
                        onPress={() => change('')}
                    />
                ) : null
            }
            {...props}
        />
    );
};

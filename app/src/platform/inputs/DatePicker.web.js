import { useEffect, useRef } from 'react';

// The browser hangs its calendar below this input, which itself stays out of sight.
const ANCHOR = { position: 'absolute', bottom: 0, height: 1, padding: 0, border: 0, opacity: 0 };

export const DatePicker = ({ label, value, onPick, onCancel }) => {
    const input = useRef(null);
    useEffect(() => {
        input.current.focus();
        input.current.showPicker();
    }, []);

    return (
        <input
            ref={input}
            type="date"
            aria-label={label}
            defaultValue={value ?? ''}
            onChange={({ target }) => (target.value ? onPick(target.value) : onCancel())}
            style={ANCHOR}
        />
    );
};

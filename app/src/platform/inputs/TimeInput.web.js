import { colors, fontFamily, radius, textStyles, TOUCH_SIZE } from '../../theme/index.js';

const BOX = {
    height: TOUCH_SIZE,
    padding: '0 12px',
    border: `1px solid ${colors.border}`,
    borderRadius: radius.field,
    color: colors.text,
    fontFamily,
    fontSize: textStyles.reading.fontSize,
};

export const TimeInput = ({ label, value, onChange }) => (
    <input
        type="time"
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        style={BOX}
    />
);

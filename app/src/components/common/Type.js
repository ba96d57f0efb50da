import { Text } from 'react-native';
import { colors, textStyles } from '../../theme/index.js';

/** All text. `variant` is a key of `textStyles`, and `lines` cuts it short with an ellipsis. */
export const Type = ({ variant = 'body', muted, color, center, lines, style, ...props }) => (
    <Text
        numberOfLines={lines}
        style={[
            textStyles[variant],
            { color: color ?? (muted ? colors.textSecondary : colors.text) },
            center && { textAlign: 'center' },
            style,
        ]}
        {...props}
    />
);

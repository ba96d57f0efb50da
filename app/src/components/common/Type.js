import { Text } from 'react-native';
import { colors, textStyles } from '../../theme/index.js';

/** All text. `variant` is a key of `textStyles`, and `lines` cuts it short with an ellipsis. */
export const Type = ({ variant = 'body', muted, color, center, lines, style, ...props }) => (
    <Text
        numberOfLines={lines}
        style={[
            textStyles[variant],
            { color: color ?? (muted ? colors.textSecondary : colors.text) },
            // A right-to-left title would otherwise sit at the far side from its detail line.
            lines === 1 && { textAlign: 'left' },
            center && { textAlign: 'center' },
            style,
        ]}
        {...props}
    />
);

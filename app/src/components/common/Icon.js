import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../../theme/index.js';

/** Decoration only: the control around it carries the label. */
export const Icon = ({ name, size = 22, color = colors.text, style }) => (
    <MaterialDesignIcons name={name} size={size} color={color} style={style} aria-hidden />
);

import { colors } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';

export const Tick = ({ checked }) => (
    <Icon
        name={checked ? 'check-circle' : 'circle-outline'}
        color={checked ? colors.primary : colors.textSecondary}
    />
);

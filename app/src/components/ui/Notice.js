import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';
import { Type } from '../common/Type.js';

const ICONS = { error: 'alert-circle', warning: 'alert', success: 'check-circle' };

export const Notice = ({ tone = 'primary', icon = ICONS[tone] ?? 'information', text, style }) => (
    <View role="alert" style={[styles.notice, { backgroundColor: tones[tone].fill }, style]}>
        <Icon name={icon} size={20} color={tones[tone].text} />
        <Type color={tones[tone].text} style={styles.text}>
            {text}
        </Type>
    </View>
);

const styles = StyleSheet.create({
    notice: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: radius.field },
    text: { flex: 1 },
});

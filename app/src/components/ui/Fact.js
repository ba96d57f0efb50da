import { StyleSheet, View } from 'react-native';
import { Type } from '../common/Type.js';

/** A label with its value at the right, or nothing if it has no value. */
export const Fact = ({ label, value, color, lines }) =>
    Boolean(value) && (
        <View style={styles.fact}>
            <Type muted>{label}</Type>
            <Type color={color} lines={lines} style={styles.value}>
                {value}
            </Type>
        </View>
    );

const styles = StyleSheet.create({
    fact: { flexDirection: 'row', gap: 16 },
    value: { flex: 1, textAlign: 'right' },
});

import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../theme/index.js';
import { Type } from './Type.js';

/** A form control with its label above, and its error or hint below. */
export const Labelled = ({ label, error, hint, children }) => (
    <View style={styles.field}>
        <Type variant="label" color={colors.textSoft}>
            {label}
        </Type>
        {children}
        {error ? (
            <Type variant="detail" role="alert" color={tones.error.text}>
                {error}
            </Type>
        ) : null}
        {hint && !error ? (
            <Type variant="detail" muted>
                {hint}
            </Type>
        ) : null}
    </View>
);

const styles = StyleSheet.create({ field: { gap: 6 } });

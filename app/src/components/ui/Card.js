import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../../theme/index.js';

/** A white rounded card. A `flush` one has no padding, for rows. */
export const Card = ({ flush, style, ...props }) => (
    <View style={[styles.card, flush ? styles.flush : styles.padded, style]} {...props} />
);

const styles = StyleSheet.create({
    card: { backgroundColor: colors.card, borderRadius: radius.card, ...shadows.card },
    padded: { padding: space.page, gap: space.gap },
    flush: { overflow: 'hidden' },
});

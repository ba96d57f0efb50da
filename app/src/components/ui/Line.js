import { StyleSheet, View } from 'react-native';

/** Things side by side. With `wrap` they flow on to further lines. */
export const Line = ({ wrap, gap = 8, style, ...props }) => (
    <View style={[styles.line, wrap && styles.wrap, { gap }, style]} {...props} />
);

/** Takes the room that its `Line` has left. */
export const Fill = ({ style, ...props }) => <View style={[styles.fill, style]} {...props} />;

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center' },
    wrap: { flexWrap: 'wrap' },
    fill: { flex: 1, minWidth: 0 },
});

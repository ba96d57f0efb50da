import { StyleSheet, Text } from 'react-native';
import { colors } from '../../theme/index.js';
import { Type } from '../common/Type.js';

/** Text with its `[start, end]` ranges marked. It takes the other props of `Type`. */
export const Highlighted = ({ text, ranges = [], ...props }) => (
    <Type {...props}>
        {ranges.flatMap(([start, end], index) => [
            text.slice(ranges[index - 1]?.[1] ?? 0, start),
            <Text key={start} testID="highlight" style={styles.match}>
                {text.slice(start, end)}
            </Text>,
        ])}
        {text.slice(ranges[ranges.length - 1]?.[1] ?? 0)}
    </Type>
);

const styles = StyleSheet.create({
    match: { backgroundColor: colors.highlight, color: colors.text, fontWeight: '700' },
});

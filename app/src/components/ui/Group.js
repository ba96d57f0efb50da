import { StyleSheet, View } from 'react-native';
import { Type } from '../common/Type.js';
import { Card } from './Card.js';
import { IconTile } from './IconTile.js';

/** A titled card of rows. */
export const Group = ({ title, icon, tone, action, children }) => (
    <View style={styles.group}>
        <View style={styles.heading}>
            {icon && <IconTile icon={icon} tone={tone} size={32} />}
            <Type variant="section" role="heading" style={styles.title}>
                {title}
            </Type>
            {action}
        </View>
        <Card flush>{children}</Card>
    </View>
);

const styles = StyleSheet.create({
    group: { gap: 10, marginTop: 4 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    title: { flex: 1 },
});

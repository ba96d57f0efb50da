import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme/index.js';
import { capitalized, dotted, nameOf } from '../../utils/wording.js';
import { Type } from '../common/Type.js';
import { PersonAvatar } from '../ui/Avatar.js';

export const ProfileTop = ({ person }) => (
    <View style={styles.top}>
        <View style={styles.ring}>
            <PersonAvatar person={person} size={88} />
        </View>
        <Type variant="headline" color={colors.onPrimary} center style={styles.words}>
            {nameOf(person)}
        </Type>
        <Type color={colors.onPrimarySoft} center style={styles.words}>
            {dotted(capitalized(person.role), person.username)}
        </Type>
    </View>
);

const styles = StyleSheet.create({
    top: {
        alignItems: 'center',
        gap: 2,
        padding: 20,
        borderRadius: radius.card,
        backgroundColor: colors.primary,
    },
    words: { alignSelf: 'stretch' },
    ring: { marginBottom: 8, borderWidth: 3, borderRadius: 47, borderColor: colors.onPrimary },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/usePeople.js';
import { colors, TOUCH_SIZE } from '../../theme/index.js';
import { RoundButton } from '../common/RoundButton.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { PersonAvatar } from './Avatar.js';

const ProfileButton = () => {
    const navigation = useNavigation();
    return (
        <Touch label="Profile" onPress={() => navigation.navigate('Profile')}>
            <PersonAvatar person={useMe()} size={TOUCH_SIZE} />
        </Touch>
    );
};

const BackButton = ({ onBack }) => {
    const navigation = useNavigation();
    return (
        <RoundButton
            icon="arrow-left"
            label="Back"
            onPress={onBack ?? (() => navigation.goBack())}
        />
    );
};

/** The title is centred, unless a `subtitle` or a second action needs the room. */
export const PageHeader = ({ title, subtitle, actions = [], isTab, onBack }) => {
    const shown = actions.filter(Boolean);
    const centred = subtitle === undefined && shown.length < 2;

    return (
        <View style={styles.header}>
            {isTab && !onBack ? <ProfileButton /> : <BackButton onBack={onBack} />}
            <View style={styles.titles}>
                <Type
                    variant={subtitle === undefined ? 'title' : 'section'}
                    role="heading"
                    lines={1}
                    center={centred}
                >
                    {title}
                </Type>
                {subtitle ? (
                    <Type variant="detail" muted lines={1}>
                        {subtitle}
                    </Type>
                ) : null}
            </View>
            {shown.map((action) => (
                <RoundButton key={action.label} {...action} />
            ))}
            {!shown.length && <View style={styles.spacer} />}
        </View>
    );
};

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        minHeight: 68,
        paddingHorizontal: 14,
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
    },
    titles: { flex: 1 },
    spacer: { width: TOUCH_SIZE },
});

import { StyleSheet, View } from 'react-native';
import { colors, identityColor, tones } from '../../theme/index.js';
import { initialsOf } from '../../utils/wording.js';
import { Icon } from '../common/Icon.js';
import { Type } from '../common/Type.js';
import { StoredImage } from '../files/StoredImage.js';

/** A person's or group's picture (`imageId`), over its `icon` or the initials of its `name`. */
export const Avatar = ({ id, name = '', imageId, icon, online, size = 42 }) => {
    const circle = { width: size, height: size, borderRadius: size / 2 };
    const letters = { fontSize: Math.max(12, size * 0.36), lineHeight: size };

    return (
        <View aria-hidden style={[styles.avatar, circle, { backgroundColor: identityColor(id) }]}>
            {icon ? (
                <Icon name={icon} size={size / 2} color={colors.onPrimary} />
            ) : (
                <Type
                    variant="rowTitle"
                    color={colors.onPrimary}
                    style={letters}
                    allowFontScaling={false}
                >
                    {initialsOf(name)}
                </Type>
            )}
            {imageId ? (
                <StoredImage fileId={imageId} style={[StyleSheet.absoluteFill, circle]} />
            ) : null}
            {online && <View style={styles.dot} />}
        </View>
    );
};

export const PersonAvatar = ({ person, ...props }) => (
    <Avatar id={person?.id} name={person?.fullName} imageId={person?.avatarId} {...props} />
);

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center' },
    dot: {
        position: 'absolute',
        right: -1,
        bottom: -1,
        width: 14,
        height: 14,
        borderRadius: 7,
        borderWidth: 2,
        borderColor: colors.card,
        backgroundColor: tones.success.tint,
    },
});

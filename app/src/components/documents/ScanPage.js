import { Image, StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme/index.js';
import { RoundButton } from '../common/RoundButton.js';
import { Row } from '../ui/Row.js';

/** A photographed page. `onMove(by)` moves it by that many places. */
export const ScanPage = ({ picked, number, isLast, onMove, onRemove }) => {
    const button = (icon, verb, onPress, disabled) => (
        <RoundButton kind="plain" icon={icon} label={verb} disabled={disabled} onPress={onPress} />
    );
    return (
        <Row
            leading={
                <Image source={{ uri: picked.uri }} resizeMode="contain" style={styles.picture} />
            }
            title={`Page ${number}`}
            control={
                <View style={styles.buttons}>
                    {button('arrow-up', `Move page ${number} up`, () => onMove(-1), number === 1)}
                    {button('arrow-down', `Move page ${number} down`, () => onMove(1), isLast)}
                    {button('close', `Remove page ${number}`, onRemove)}
                </View>
            }
        />
    );
};

const styles = StyleSheet.create({
    picture: { width: 64, height: 84, borderRadius: radius.tile, backgroundColor: colors.divider },
    buttons: { flexDirection: 'row' },
});

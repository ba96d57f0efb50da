import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme/index.js';
import { StoredImage } from '../files/StoredImage.js';

export const SavedSignature = ({ imageId }) => (
    <View style={styles.frame}>
        <StoredImage
            fileId={imageId}
            variant="content"
            label="Your saved signature"
            resizeMode="contain"
            style={styles.image}
        />
    </View>
);

const styles = StyleSheet.create({
    frame: {
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radius.field,
        backgroundColor: colors.card,
    },
    image: { height: 150 },
});

import { StyleSheet, View } from 'react-native';
import { fieldFrame } from '../../theme/index.js';
import { StoredImage } from '../files/StoredImage.js';

export const SavedSignature = ({ imageId }) => (
    <View style={fieldFrame}>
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
    image: { height: 150 },
});

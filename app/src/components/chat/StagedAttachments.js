import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { mayOfferAccess } from '../../hooks/useSendDocument.js';
import { colors, radius, space } from '../../theme/index.js';
import { fileKind } from '../../utils/fileKinds.js';
import { byteSize } from '../../utils/wording.js';
import { RoundButton } from '../common/RoundButton.js';
import { Type } from '../common/Type.js';
import { FileIcon } from '../files/FileIcon.js';
import { AccessOffer } from './AccessOffer.js';

const Chip = ({ file, onRemove }) => (
    <View style={styles.chip}>
        <View>
            {/* The icon shows where the picture cannot, such as HEIC in a browser. */}
            <FileIcon file={file} />
            {file.uri && fileKind(file) === 'image' && (
                <Image aria-hidden source={{ uri: file.uri }} style={styles.thumbnail} />
            )}
        </View>
        <View style={styles.text}>
            <Type variant="label" lines={1}>
                {file.name}
            </Type>
            <Type variant="caption" muted>
                {byteSize(file.sizeBytes)}
            </Type>
        </View>
        <RoundButton kind="plain" icon="close" label={`Remove ${file.name}`} onPress={onRemove} />
    </View>
);

/** The files, or the one document, that the next message will carry. */
export const StagedAttachments = ({ conversation, staged: { files, document }, onChange }) => {
    const shown = document ? [document.file] : files;
    if (!shown.length) return null;

    return (
        <View>
            <ScrollView
                horizontal
                keyboardShouldPersistTaps="always"
                contentContainerStyle={styles.chips}
            >
                {shown.map((file) => (
                    <Chip
                        key={file.uri ?? file.id}
                        file={file}
                        onRemove={() =>
                            onChange({ files: files.filter((other) => other !== file) })
                        }
                    />
                ))}
            </ScrollView>
            {document && mayOfferAccess(document.file, conversation) && (
                <AccessOffer
                    value={document.grants}
                    onChange={(grants) => onChange({ document: { ...document, grants } })}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    chips: { gap: 8, paddingTop: 8, paddingHorizontal: space.gap },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 6,
        paddingVertical: 5,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radius.field,
        backgroundColor: colors.page,
    },
    thumbnail: { position: 'absolute', inset: 0, borderRadius: radius.tile },
    text: { maxWidth: 150, marginLeft: 8 },
});

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction.js';
import { useChat } from '../../hooks/useChat.js';
import { useOnline, useWorkspace } from '../../hooks/useWorkspace.js';
import { colors, radius } from '../../theme/index.js';
import { byteSize, dotted } from '../../utils/wording.js';
import { Icon } from '../common/Icon.js';
import { RoundButton } from '../common/RoundButton.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { FileIcon } from '../files/FileIcon.js';
import { StoredImage } from '../files/StoredImage.js';
import { TransferProgress } from '../files/TransferRow.js';
import { IconTile } from '../ui/IconTile.js';
import { useMessageActions } from './messageActions.js';

/** What a message's attachment shows: `{leading, title, detail, fileId?}`. A link is kept live. */
export function useAttachmentCard({ attachment, attachmentId }) {
    const { chat } = useWorkspace();
    const online = useOnline();
    const linkedId = attachment ? null : attachmentId;
    const linked = useChat(({ documents }) => documents[linkedId]);
    useEffect(() => void (linkedId && chat.watchDocument(linkedId)), [chat, linkedId]);

    const file = attachment ?? linked;
    if (!file) {
        const leading = <IconTile icon="file-outline" tone="neutral" />;
        return { leading, title: 'Document', detail: online ? 'Loading…' : 'Shows when online' };
    }
    if (file.restricted) {
        const leading = <IconTile icon="lock-outline" tone="neutral" />;
        return { leading, title: 'Restricted file', detail: 'Ask the sender for access' };
    }
    return {
        fileId: file.id,
        leading: <FileIcon file={file} />,
        title: file.name,
        detail: dotted(linkedId && `Version ${file.version}`, byteSize(file.sizeBytes)),
    };
}

const Opener = ({ message, fileId, label, style, children }) => {
    const navigation = useNavigation();
    const { openMenu } = useMessageActions();
    if (!fileId) return <View style={style}>{children}</View>;
    return (
        <Touch
            label={label}
            onPress={() => navigation.navigate('FileViewer', { id: fileId })}
            onLongPress={() => openMenu(message)}
            style={style}
        >
            {children}
        </Touch>
    );
};

const FileCard = ({ message }) => {
    const { fileId, leading, title, detail } = useAttachmentCard(message);
    return (
        <Opener message={message} fileId={fileId} label={`Open ${title}`} style={styles.card}>
            {leading}
            <View style={styles.text}>
                <Type variant="body" lines={2} style={styles.name}>
                    {title}
                </Type>
                <Type variant="detail" muted>
                    {detail}
                </Type>
            </View>
        </Opener>
    );
};

// The frame has its size before the picture arrives, so that nothing moves when it does.
const Photo = ({ message }) => {
    const { attachment, attachmentId, transferId } = message;
    const source = transferId ? { transferId } : { fileId: attachmentId };
    return (
        <Opener
            message={message}
            fileId={source.fileId}
            label={`Open photo ${attachment.name}`}
            style={styles.frame}
        >
            <Icon name="image-outline" size={32} color={colors.textSecondary} />
            <StoredImage
                key={message.key}
                {...source}
                label={attachment.name}
                resizeMode="cover"
                style={StyleSheet.absoluteFill}
            />
        </Opener>
    );
};

const Upload = ({ message }) => {
    const { chat, transfers } = useWorkspace();
    const item = useStore(transfers, ({ items }) =>
        items.find(({ id }) => id === message.transferId),
    );
    const [cancel] = useAction(() => chat.remove(message));
    return (
        item && (
            <View style={styles.upload}>
                <View style={styles.progress}>
                    <TransferProgress item={item} />
                </View>
                <RoundButton kind="plain" icon="close" label="Cancel upload" onPress={cancel} />
            </View>
        )
    );
};

export const Attachment = ({ message }) => (
    <>
        {message.kind === 'image' && message.attachment ? (
            <Photo message={message} />
        ) : (
            <FileCard message={message} />
        )}
        {message.transferId && !message.failure && <Upload message={message} />}
    </>
);

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minWidth: 176,
        padding: 8,
        borderRadius: radius.tile,
        backgroundColor: colors.page,
    },
    text: { flexShrink: 1, gap: 2 },
    name: { fontWeight: '700' },
    frame: {
        height: 200,
        marginHorizontal: -8,
        marginVertical: -2,
        marginBottom: 2,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radius.field,
        backgroundColor: colors.divider,
    },
    upload: {
        flexDirection: 'row',
        alignItems: 'center',
        minWidth: 220,
        paddingLeft: 10,
        borderRadius: radius.tile,
        backgroundColor: colors.page,
    },
    progress: { flex: 1, gap: 2, paddingVertical: 6 },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAttachmentCard } from '../../components/chat/Attachment.js';
import { useShowInChat } from '../../components/chat/MessageHit.js';
import { RoundButton } from '../../components/common/RoundButton.js';
import { Touch } from '../../components/common/Touch.js';
import { StoredImage } from '../../components/files/StoredImage.js';
import { Page } from '../../components/ui/Page.js';
import { RecordList } from '../../components/ui/RecordList.js';
import { Row } from '../../components/ui/Row.js';
import { Tabs } from '../../components/ui/Tabs.js';
import { usePagedList } from '../../hooks/usePagedList.js';
import { colors, radius } from '../../theme/index.js';
import { shortDate } from '../../utils/dates.js';
import { dotted } from '../../utils/wording.js';

const KINDS = [
    { value: 'image', label: 'Photos' },
    { value: 'file', label: 'Files' },
];

const PhotoTile = ({ message }) => {
    const navigation = useNavigation();
    const { fileId, title } = useAttachmentCard(message);
    return (
        <Touch
            label={`Open photo ${title}`}
            disabled={!fileId}
            onPress={() => navigation.navigate('FileViewer', { id: fileId })}
            style={styles.tile}
        >
            {fileId && (
                <StoredImage
                    key={fileId}
                    fileId={fileId}
                    resizeMode="cover"
                    style={StyleSheet.absoluteFill}
                />
            )}
        </Touch>
    );
};

const FileRow = ({ message }) => {
    const navigation = useNavigation();
    const showInChat = useShowInChat();
    const { fileId, leading, title, detail } = useAttachmentCard(message);
    return (
        <Row
            leading={leading}
            title={title}
            detail={dotted(detail, shortDate(message.sentAt))}
            onPress={fileId && (() => navigation.navigate('FileViewer', { id: fileId }))}
            control={
                <RoundButton
                    kind="plain"
                    icon="chat-outline"
                    label={`Show ${title} in the chat`}
                    onPress={() => showInChat(message)}
                />
            }
        />
    );
};

const LISTS = {
    image: {
        cards: true,
        numColumns: 3,
        renderItem: (message) => <PhotoTile message={message} />,
        placeholder: {
            icon: 'image-outline',
            title: 'No photos yet',
            text: 'Photos sent in this chat gather here.',
        },
    },
    file: {
        renderItem: (message) => <FileRow message={message} />,
        placeholder: {
            icon: 'file-outline',
            title: 'No files yet',
            text: 'Files and documents sent in this chat gather here.',
        },
    },
};

export const ChatMediaScreen = ({ route }) => {
    const [kind, setKind] = useState('image');
    const media = usePagedList(`/conversations/${encodeURIComponent(route.params.id)}/media`, {
        kind,
    });

    return (
        <Page title="Photos and files">
            <Tabs options={KINDS} value={kind} onChange={setKind} />
            <RecordList key={kind} {...media} {...LISTS[kind]} />
        </Page>
    );
};

const styles = StyleSheet.create({
    tile: {
        aspectRatio: 1,
        marginHorizontal: 3,
        marginBottom: -6,
        overflow: 'hidden',
        borderRadius: radius.tile,
        backgroundColor: colors.border,
    },
});

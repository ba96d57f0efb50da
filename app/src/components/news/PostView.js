import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { usePerson } from '../../hooks/usePeople.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { colors, radius, TOUCH_SIZE } from '../../theme/index.js';
import { dayAndTime } from '../../utils/dates.js';
import { counted, dotted, nameOf } from '../../utils/wording.js';
import { Icon } from '../common/Icon.js';
import { Touch } from '../common/Touch.js';
import { Type } from '../common/Type.js';
import { StoredImage } from '../files/StoredImage.js';
import { PersonAvatar } from '../ui/Avatar.js';
import { Card } from '../ui/Card.js';
import { Fill, Line } from '../ui/Line.js';

const WIDE = 16 / 9;
const TALLEST = 3 / 4;

/** A post's picture: wide in a list, so that rows keep their height, or `whole`. */
export const PostImage = ({ fileId, whole }) => {
    const [ratio, setRatio] = useState(WIDE);
    return (
        <View style={[styles.image, { aspectRatio: whole ? Math.max(ratio, TALLEST) : WIDE }]}>
            <StoredImage
                fileId={fileId}
                variant="preview"
                resizeMode={whole ? 'contain' : 'cover'}
                onSize={({ width, height }) => setRatio(width / height)}
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
};

const LikeButton = ({ post }) => {
    const { news, userId } = useWorkspace();
    const liked = post.likeUserIds.includes(userId);
    const likes = counted(post.likeUserIds.length, 'like');
    const color = liked ? colors.primary : colors.textSecondary;
    const [toggle] = useAction(() => news.setLiked(post, !liked));

    return (
        <Touch
            label={`${liked ? 'Unlike' : 'Like'}, ${likes}`}
            onPress={toggle}
            style={styles.action}
        >
            <Icon name={liked ? 'thumb-up' : 'thumb-up-outline'} size={20} color={color} />
            <Type color={color}>{likes}</Type>
        </Touch>
    );
};

/** A post in full, or with `onOpen`, cut short for the feed. */
export const PostView = ({ post, onOpen }) => {
    const navigation = useNavigation();
    const author = usePerson(post.authorId);
    const Body = onOpen ? Touch : View;
    const openImage = () => navigation.navigate('FileViewer', { id: post.imageId });
    const image = onOpen ? (
        <PostImage fileId={post.imageId} />
    ) : (
        <Touch label="Open the image" onPress={openImage}>
            <PostImage fileId={post.imageId} whole />
        </Touch>
    );

    return (
        <Card flush>
            <Body onPress={onOpen} style={styles.body}>
                <Line gap={10}>
                    <PersonAvatar person={author} size={36} />
                    <Fill>
                        <Type variant="label" lines={1}>
                            {nameOf(author)}
                        </Type>
                        <Type variant="caption" muted>
                            {dotted(dayAndTime(post.publishedAt), post.editedAt && 'edited')}
                        </Type>
                    </Fill>
                </Line>
                <Type variant="title">{post.title}</Type>
                <Type
                    variant="reading"
                    color={colors.textSoft}
                    lines={onOpen && 4}
                    selectable={!onOpen}
                >
                    {post.body}
                </Type>
                {post.imageId ? image : null}
            </Body>
            <Line gap={0} style={styles.actions}>
                <LikeButton post={post} />
                <Body onPress={onOpen} style={styles.action}>
                    <Icon name="comment-outline" size={20} color={colors.textSecondary} />
                    <Type muted>{counted(post.commentCount, 'comment')}</Type>
                </Body>
            </Line>
        </Card>
    );
};

const styles = StyleSheet.create({
    body: { padding: 16, gap: 8 },
    image: { borderRadius: radius.field, overflow: 'hidden', backgroundColor: colors.divider },
    actions: { borderTopWidth: 1, borderTopColor: colors.divider },
    action: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        minHeight: TOUCH_SIZE + 2,
    },
});

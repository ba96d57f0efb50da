import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { commentText } from '../../../../domain/comments.js';
import { OFFLINE } from '../../../../domain/errors.js';
import { useAction } from '../../hooks/useAction.js';
import { usePerson } from '../../hooks/usePeople.js';
import { useQueued } from '../../hooks/useRecords.js';
import { useOnline, useWorkspace } from '../../hooks/useWorkspace.js';
import { COMMENT_ADD } from '../../stores/work/comments.js';
import { colors } from '../../theme/index.js';
import { dayAndTime } from '../../utils/dates.js';
import { nameOf } from '../../utils/wording.js';
import { ActionButton } from '../common/ActionButton.js';
import { QuickEntry } from '../common/QuickEntry.js';
import { Spinner } from '../common/Spinner.js';
import { Type } from '../common/Type.js';
import { PersonAvatar } from '../ui/Avatar.js';
import { Group } from '../ui/Group.js';
import { Fill } from '../ui/Line.js';
import { Notice } from '../ui/Notice.js';

const Comment = ({ authorId, body, createdAt }) => {
    const author = usePerson(authorId);
    return (
        <View style={styles.comment}>
            <PersonAvatar person={author} size={36} />
            <Fill>
                <Type variant="label" lines={1}>
                    {nameOf(author)}
                </Type>
                <Type variant="reading" selectable>
                    {body}
                </Type>
                <Type variant="caption" muted>
                    {createdAt ? dayAndTime(createdAt) : 'sending'}
                </Type>
            </Fill>
        </View>
    );
};

function useThread(parent, commentCount) {
    const { comments, userId } = useWorkspace();
    const online = useOnline();
    const thread = useStore(comments, ({ threads }) => threads[parent.parentId]);
    const [failure, setFailure] = useState(null);

    useEffect(() => {
        setFailure(null);
        if (commentCount) comments.loadNewest(parent).catch(setFailure);
    }, [comments, parent, commentCount, online]);

    const saved = [...(thread?.items ?? [])].reverse();
    const unsent = useQueued(COMMENT_ADD)
        .filter(({ payload }) => payload.parent.parentId === parent.parentId)
        .filter(({ id }) => !saved.some(({ clientKey }) => clientKey === id))
        .map(({ id, payload }) => ({ id, authorId: userId, body: payload.body }));
    const isMissing = commentCount > 0 && !thread;
    return {
        items: [...saved, ...unsent],
        hasEarlier: Boolean(thread?.nextCursor),
        loading: isMissing && !failure,
        failure: isMissing && failure,
    };
}

/** The comments on a `record` that is a post, task or request, with the field to add one. */
export const Comments = ({ parentType, record: { id: parentId, commentCount } }) => {
    const { comments } = useWorkspace();
    const parent = useMemo(() => ({ parentType, parentId }), [parentType, parentId]);
    const { items, hasEarlier, loading, failure } = useThread(parent, commentCount);
    const [loadEarlier, busy] = useAction(() => comments.loadEarlier(parent));
    const isOffline = failure?.code === OFFLINE;

    return (
        <Group title="Comments" icon="comment-text" tone="blue">
            {loading && <Spinner />}
            {failure ? (
                <Notice
                    tone={isOffline ? 'neutral' : 'error'}
                    text={
                        isOffline ? 'Comments will load when you are back online.' : failure.message
                    }
                    style={styles.notice}
                />
            ) : null}
            {hasEarlier && (
                <ActionButton
                    kind="text"
                    title="Earlier comments"
                    busy={busy}
                    onPress={loadEarlier}
                />
            )}
            {items.map((comment) => (
                <Comment key={comment.id} {...comment} />
            ))}
            <QuickEntry
                schema={commentText}
                name="body"
                label="Write a comment"
                multiline
                action={{ icon: 'send', label: 'Send comment' }}
                onAdd={(body) => comments.add(parent, body)}
            />
        </Group>
    );
};

const styles = StyleSheet.create({
    comment: {
        flexDirection: 'row',
        gap: 10,
        padding: 14,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
    notice: { margin: 12, marginBottom: 0 },
});

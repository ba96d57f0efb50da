import { useState } from 'react';
import { Comments } from '../../components/comments/Comments.js';
import { PostView } from '../../components/news/PostView.js';
import { confirm } from '../../components/ui/confirm.js';
import { MenuSheet } from '../../components/ui/MenuSheet.js';
import { RecordPage } from '../../components/ui/RecordPage.js';
import { usePost } from '../../hooks/useNews.js';
import { useMe } from '../../hooks/usePeople.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';

const REMOVE_QUESTION = {
    title: 'Remove this post?',
    text: 'Its likes and comments go with it. This cannot be undone.',
    action: 'Remove',
    danger: true,
};

export const PostScreen = ({ navigation, route: { params } }) => {
    const { id } = params;
    const { news } = useWorkspace();
    const found = usePost(id);
    const [menuOpen, setMenuOpen] = useState(false);

    async function remove() {
        if (!(await confirm(REMOVE_QUESTION))) return;
        await news.remove(id);
        navigation.goBack();
    }
    const edit = () => navigation.navigate('PostEdit', { id });
    const canManage = useMe().role === 'admin' && found.record;
    const more = { icon: 'dots-horizontal', label: 'More', onPress: () => setMenuOpen(true) };

    return (
        <RecordPage title="Post" found={found} actions={[canManage && more]}>
            {(post) => (
                <>
                    <PostView post={post} />
                    <Comments parentType="post" record={post} />
                    {menuOpen && (
                        <MenuSheet
                            title={post.title}
                            onClose={() => setMenuOpen(false)}
                            actions={[
                                { title: 'Edit post', icon: 'pencil-outline', onPress: edit },
                                {
                                    title: 'Remove post',
                                    icon: 'delete-outline',
                                    danger: true,
                                    onPress: remove,
                                },
                            ]}
                        />
                    )}
                </>
            )}
        </RecordPage>
    );
};

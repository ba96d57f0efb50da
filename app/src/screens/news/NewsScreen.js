import { PostView } from '../../components/news/PostView.js';
import { AddButton } from '../../components/ui/AddButton.js';
import { Page } from '../../components/ui/Page.js';
import { RecordList } from '../../components/ui/RecordList.js';
import { useFeed } from '../../hooks/useNews.js';
import { useMe } from '../../hooks/usePeople.js';

export const NewsScreen = ({ navigation }) => {
    const feed = useFeed();
    const compose = useMe().role === 'admin' && {
        title: 'Compose',
        icon: 'pencil',
        onPress: () => navigation.navigate('PostEdit'),
    };

    return (
        <Page title="News">
            <RecordList
                cards
                {...feed}
                placeholder={{
                    icon: 'bullhorn-outline',
                    tone: 'cyan',
                    title: compose ? 'No news yet – write the first post' : 'No news yet',
                    text: compose ? undefined : 'What your company announces will appear here.',
                    action: compose,
                }}
                renderItem={(post) => (
                    <PostView
                        post={post}
                        onOpen={() => navigation.navigate('Post', { id: post.id })}
                    />
                )}
            />
            {compose && feed.items.length > 0 && <AddButton {...compose} />}
        </Page>
    );
};

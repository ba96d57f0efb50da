import { useState } from 'react';
import { useController } from 'react-hook-form';
import { newPost } from '../../../../domain/news.js';
import { ActionButton } from '../../components/common/ActionButton.js';
import { FormField } from '../../components/common/FormField.js';
import { Labelled } from '../../components/common/Labelled.js';
import { SubmitButton } from '../../components/common/SubmitButton.js';
import { UploadButton } from '../../components/common/UploadButton.js';
import { PostImage } from '../../components/news/PostView.js';
import { Page } from '../../components/ui/Page.js';
import { RecordPage } from '../../components/ui/RecordPage.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { usePost } from '../../hooks/useNews.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSendOnce } from '../../hooks/useSendOnce.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';

const BLANK = { title: '', body: '', imageId: null };

const PostForm = ({ post: { title, body, imageId } = BLANK, action, onSubmit }) => {
    const form = useSchemaForm({ schema: newPost, defaults: { title, body, imageId }, onSubmit });
    const { field: image, fieldState } = useController({ control: form.control, name: 'imageId' });
    const [uploading, setUploading] = useState(false);
    useLeaveGuard(form);

    return (
        <>
            <FormField form={form} name="title" label="Title" />
            <FormField form={form} name="body" label="Text" multiline numberOfLines={8} />
            <Labelled label="Image (optional)" error={fieldState.error?.message}>
                {image.value ? (
                    <>
                        <PostImage fileId={image.value} />
                        <ActionButton
                            kind="outline"
                            title="Remove image"
                            onPress={() => image.onChange(null)}
                        />
                    </>
                ) : (
                    <UploadButton
                        title="Add an image"
                        icon="image-plus"
                        purpose="post"
                        sources={['camera', 'gallery']}
                        scaleDown
                        onUploaded={({ id }) => image.onChange(id)}
                        onBusyChange={setUploading}
                    />
                )}
            </Labelled>
            <SubmitButton form={form} title={action} disabled={uploading} />
        </>
    );
};

export const PostEditScreen = ({ navigation, route: { params = {} } }) => {
    const { news } = useWorkspace();
    const found = usePost(params.id);
    const sendOnce = useSendOnce();

    async function save(post) {
        await (params.id
            ? news.change(found.record, post)
            : sendOnce(post, news.publish, news.change));
        navigation.goBack();
    }

    return params.id ? (
        <RecordPage title="Edit post" found={found}>
            {(post) => <PostForm post={post} action="Save" onSubmit={save} />}
        </RecordPage>
    ) : (
        <Page scroll title="New post">
            <PostForm action="Publish" onSubmit={save} />
        </Page>
    );
};

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupChanges } from '../../../../domain/chat.js';
import { useAction } from '../../hooks/useAction.js';
import { useConversationTitle, usePresenceLine } from '../../hooks/useChat.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useWorkspace } from '../../hooks/useWorkspace.js';
import { ActionButton } from '../common/ActionButton.js';
import { FormField } from '../common/FormField.js';
import { SubmitButton } from '../common/SubmitButton.js';
import { Type } from '../common/Type.js';
import { SourceSheet } from '../files/SourceSheet.js';
import { Card } from '../ui/Card.js';
import { Sheet } from '../ui/Sheet.js';
import { ConversationAvatar } from './ConversationAvatar.js';

const RenameSheet = ({ conversation: { id, title }, onClose }) => {
    const { chat } = useWorkspace();
    const form = useSchemaForm({
        schema: groupChanges,
        defaults: { title },
        onSubmit: (changes) => chat.changeGroup(id, changes).then(onClose),
    });
    return (
        <Sheet title="Rename group" onClose={onClose}>
            <FormField
                form={form}
                name="title"
                label="Group name"
                autoFocus
                onSubmitEditing={form.submit}
            />
            <SubmitButton form={form} title="Save" />
        </Sheet>
    );
};

/** A chat's picture and name, which a group's admins can change. */
export const GroupHeading = ({ conversation }) => {
    const { chat, transfers } = useWorkspace();
    const { id, isGroup, isAdmin, pictureId } = conversation;
    const [sheet, setSheet] = useState(null);
    const presence = usePresenceLine(conversation);
    const close = () => setSheet(null);

    const [setPicture, uploading] = useAction(async ([picked]) => {
        const upload = picked && (await transfers.uploadNow(picked, { purpose: 'chat' }));
        await chat.changeGroup(id, { pictureId: upload?.file.id ?? null });
    });
    const removePicture = {
        title: 'Remove picture',
        icon: 'delete-outline',
        danger: true,
        onPress: () => setPicture([]),
    };

    return (
        <Card style={styles.card}>
            <ConversationAvatar conversation={conversation} size={88} />
            <View style={styles.names}>
                <Type variant="headline" center>
                    {useConversationTitle(conversation)}
                </Type>
                {presence ? (
                    <Type muted center>
                        {presence}
                    </Type>
                ) : null}
            </View>
            {isGroup && isAdmin && (
                <View style={styles.buttons}>
                    <ActionButton kind="soft" title="Rename" onPress={() => setSheet('name')} />
                    <ActionButton
                        kind="soft"
                        title="Picture"
                        busy={uploading}
                        onPress={() => setSheet('picture')}
                    />
                </View>
            )}
            {sheet === 'name' && <RenameSheet conversation={conversation} onClose={close} />}
            {sheet === 'picture' && (
                <SourceSheet
                    title="Group picture"
                    sources={['camera', 'gallery']}
                    scaleDown
                    extraActions={pictureId ? [removePicture] : []}
                    onPicked={setPicture}
                    onClose={close}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { alignItems: 'center' },
    names: { alignSelf: 'stretch', gap: 2 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});

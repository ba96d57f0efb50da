import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useComposer } from '../../hooks/useComposer.js';
import { useMentionPicker } from '../../hooks/useMentionPicker.js';
import { GROWING_INPUT, isSendKey } from '../../platform/composing.js';
import { colors, space, textStyles, tones, TOUCH_SIZE } from '../../theme/index.js';
import { RoundButton } from '../common/RoundButton.js';
import { PickDocumentSheet } from '../documents/PickDocumentSheet.js';
import { SourceSheet } from '../files/SourceSheet.js';
import { Notice } from '../ui/Notice.js';
import { ComposerNotes } from './ComposerNotes.js';
import { MentionChoices } from './MentionChoices.js';
import { StagedAttachments } from './StagedAttachments.js';

/** Its `ref` has `replyTo(message)`, `edit(message)` and `attach(pickedFiles)`. */
export const Composer = ({ ref, conversation, onSend }) => {
    const input = useRef(null);
    const composer = useComposer(conversation, onSend);
    const { draft, text, staged, problem, change, stage } = composer;
    const mentions = useMentionPicker(conversation, composer);
    const [sheet, setSheet] = useState(null);
    const [focused, setFocused] = useState(false);

    const andFocus =
        (action) =>
        (...args) => {
            action(...args);
            input.current?.focus();
        };
    const attach = (picked) => stage({ files: [...staged.files, ...picked] });
    const closeSheet = (name) => () => setSheet((open) => (open === name ? null : open));

    useImperativeHandle(ref, () => ({
        attach,
        replyTo: andFocus(({ id }) => change({ replyToId: id, edit: null })),
        edit: andFocus(({ id, key, body }) => change({ edit: { id, key, text: body } })),
    }));

    function onKeyPress(event) {
        if (!isSendKey(event.nativeEvent)) return;
        event.preventDefault();
        if (mentions.choices.length) mentions.pick(mentions.choices[0]);
        else composer.submit();
    }

    const extraActions = [
        { title: 'From Documents', icon: 'folder-outline', onPress: () => setSheet('document') },
        {
            title: 'Ask to confirm',
            icon: 'check-circle-outline',
            onPress: andFocus(() => change({ asksConfirmation: true })),
        },
    ];
    const isCaption = !draft.edit && (staged.document || staged.files.length > 0);

    return (
        <View style={styles.composer}>
            {mentions.choices.length > 0 && (
                <MentionChoices choices={mentions.choices} onPick={andFocus(mentions.pick)} />
            )}
            <ComposerNotes conversationId={conversation.id} draft={draft} onChange={change} />
            {isCaption && (
                <StagedAttachments conversation={conversation} staged={staged} onChange={stage} />
            )}
            {problem && <Notice tone="error" text={problem} style={styles.problem} />}
            <View style={styles.bar}>
                {!draft.edit && (
                    <RoundButton icon="plus" label="Attach" onPress={() => setSheet('source')} />
                )}
                <TextInput
                    ref={input}
                    multiline
                    aria-label="Message"
                    placeholder={isCaption ? 'Add a caption' : 'Message'}
                    placeholderTextColor={colors.textSecondary}
                    value={text}
                    onKeyPress={onKeyPress}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    {...mentions.input}
                    {...GROWING_INPUT}
                    style={[
                        styles.input,
                        GROWING_INPUT.style,
                        focused && styles.focused,
                        problem && styles.invalid,
                    ]}
                />
                <RoundButton
                    kind="primary"
                    icon={draft.edit ? 'check' : 'send'}
                    label={draft.edit ? 'Save' : 'Send'}
                    disabled={!composer.hasContent}
                    onPress={andFocus(composer.submit)}
                />
            </View>
            {sheet === 'source' && (
                <SourceSheet
                    title="Add to the message"
                    multiple
                    scaleDown
                    extraActions={extraActions}
                    onPicked={attach}
                    onClose={closeSheet('source')}
                />
            )}
            {sheet === 'document' && (
                <PickDocumentSheet
                    onPick={(file) => {
                        stage({ document: { file, grants: true } });
                        setSheet(null);
                    }}
                    onClose={closeSheet('document')}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    composer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
    bar: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: 8,
        paddingHorizontal: space.gap,
        paddingVertical: 10,
    },
    input: {
        ...textStyles.reading,
        flex: 1,
        minHeight: TOUCH_SIZE,
        maxHeight: 128,
        paddingHorizontal: 14,
        paddingTop: 11,
        paddingBottom: 10,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: TOUCH_SIZE / 2,
        color: colors.text,
        backgroundColor: colors.page,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: tones.error.tint },
    problem: { marginTop: 8, marginHorizontal: space.gap },
});

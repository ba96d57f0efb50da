import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { MAX_MESSAGE_LENGTH } from '../../../domain/limits.js';
import { countCharacters } from '../../../domain/text.js';
import { confirm } from '../components/ui/confirm.js';
import { counted } from '../utils/wording.js';
import { useChat } from './useChat.js';
import { useSendDocument } from './useSendDocument.js';
import { useWorkspace } from './useWorkspace.js';

const NO_DRAFT = { text: '' };
const NOTHING_STAGED = { files: [], document: null };

function lengthProblem(text) {
    const excess = countCharacters(text.trim()) - MAX_MESSAGE_LENGTH;
    if (excess <= 0) return null;
    const limit = counted(MAX_MESSAGE_LENGTH, 'character');
    return `A message can have at most ${limit}. Remove ${counted(excess, 'character')} to send it.`;
}

/** A draft keeps no files, and a photo that was just taken is nowhere else. */
function useStagedFilesGuard(count, sending) {
    const navigation = useNavigation();
    usePreventRemove(count > 0, async ({ data }) => {
        const title = `Discard ${counted(count, 'unsent attachment')}?`;
        if (sending.current || (await confirm({ title, action: 'Discard', danger: true })))
            navigation.dispatch(data.action);
    });
}

/**
 * What is being written in a conversation. All but the staged attachments is in its saved draft:
 * `{text, replyToId?, asksConfirmation?, edit?: {id, key, text}}`. An edit leaves the rest as it
 * was.
 */
export function useComposer(conversation, onSend) {
    const { id } = conversation;
    const { chat } = useWorkspace();
    const sendDocument = useSendDocument();
    const draft = useChat(({ drafts }) => drafts[id]) ?? NO_DRAFT;
    const [staged, setStaged] = useState(NOTHING_STAGED);
    const [refusal, setRefusal] = useState(null);
    const sending = useRef(false);
    useStagedFilesGuard(staged.files.length, sending);

    const current = () => chat.getState().drafts[id] ?? NO_DRAFT;
    function change(changes) {
        const { text, ...others } = { ...current(), ...changes };
        const kept = Object.entries(others).filter(([, value]) => value);
        chat.saveDraft(id, { text, ...Object.fromEntries(kept) });
        setRefusal(null);
    }

    async function saveEdit(edit) {
        const { messages = [] } = chat.getState().timelines[id] ?? {};
        const message =
            messages.find((it) => it.id === edit.id || it.key === edit.key) ??
            (await chat.showMessage(id, edit.id));
        if (message.body !== edit.text) await chat.edit(message, edit.text);
        change({ edit: null });
    }

    async function send({ text, replyToId, asksConfirmation }) {
        const message = { body: text, replyToId, asksConfirmation };
        onSend();
        if (staged.document) await sendDocument(conversation, staged.document, message);
        else if (staged.files.length) await chat.sendFiles(id, staged.files, message);
        else await chat.send(id, message);
        // The draft goes only once the message is on disk, and what was typed meanwhile stays.
        const typed = current().text;
        const rest = typed.startsWith(text) ? typed.slice(text.length) : typed;
        change({ text: rest, replyToId: null, asksConfirmation: false });
        setStaged(NOTHING_STAGED);
    }

    const text = draft.edit?.text ?? draft.text;
    const tooLong = lengthProblem(text);
    const hasContent = Boolean(draft.edit || text.trim() || staged.document || staged.files.length);

    return {
        draft,
        text,
        staged,
        hasContent,
        problem: tooLong ?? refusal,
        change,
        stage: (changes) => setStaged({ ...NOTHING_STAGED, ...changes }),
        type(typed) {
            if (draft.edit) return change({ edit: { ...draft.edit, text: typed } });
            change({ text: typed });
            if (typed) chat.announceTyping(id);
        },
        async submit() {
            if (sending.current || tooLong || !hasContent) return;
            sending.current = true;
            try {
                await (draft.edit ? saveEdit(draft.edit) : send(current()));
            } catch (error) {
                setRefusal(error.message);
            }
            sending.current = false;
        },
    };
}

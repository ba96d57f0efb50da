// What a user may do, as `[weight, act]`. `act` is given one moment of the simulation, and returns
// false if it does not apply. Queued writes are awaited; what needs the server runs in `background`.
import { canDelete, canEdit } from '../../../../domain/chat.js';

const EMOJI = ['👍', '🎉', '❤️'];

const isSent = ({ seq, kind, deletedAt }) => seq && kind !== 'system' && !deletedAt;

const withMessage = (applies, act) => (moment) => {
    const { random, messages } = moment;
    const candidates = messages.filter((message) => applies(message, moment));
    const message = random.pick(random.chance(0.6) ? candidates.slice(-5) : candidates);
    return message ? act(moment, message) : false;
};

const asAdmin = (act) => (moment) => {
    const { conversation, background } = moment;
    return conversation.isAdmin ? background(act(moment)) : false;
};

async function send({ chat, conversation, random, ledger, user, people }, details) {
    const mention = random.pick(['', '', '', ' @all', ` @${random.pick(people).user.fullName}`]);
    const body = ledger.newText() + mention;
    const asksConfirmation = random.chance(0.1);
    const { id } = await chat.send(conversation.id, { body, asksConfirmation, ...details });
    ledger.sent(user, conversation.id, { key: id, body });
}

export const USER_ACTIONS = {
    send: [200, send],
    reply: [40, withMessage(isSent, (moment, { id }) => send(moment, { replyToId: id }))],
    linkDocument: [5, (moment) => send(moment, { document: moment.user.document })],
    attach: [
        12,
        async ({ chat, conversation, ledger, user }) => {
            const body = ledger.newText();
            const file = user.phone.platform.pick(`${body}.bin`, body);
            const [{ id }] = await chat.sendFiles(conversation.id, [file], { body });
            ledger.sent(user, conversation.id, { key: id, body, isUpload: true });
        },
    ],
    forward: [
        15,
        withMessage(isSent, async ({ chat, random, ledger, user }, message) => {
            const { id } = random.pick(chat.getState().list);
            const [item] = await chat.forward(message, [id]);
            ledger.sent(user, id, { key: item.id, body: message.body });
        }),
    ],
    edit: [
        60,
        withMessage(
            (message, { user, ledger }) =>
                canEdit(message, user.id) && ledger.isFrom(user, message.key),
            ({ chat, ledger }, message) => {
                const body = ledger.newText();
                ledger.edited(message.key, body);
                return chat.edit(message, body);
            },
        ),
    ],
    remove: [
        30,
        withMessage(
            (message, { user, conversation }) => canDelete(message, user.id, conversation.isAdmin),
            ({ chat, ledger, user }, message) => {
                ledger.removed(user, message);
                return chat.remove(message);
            },
        ),
    ],
    react: [
        70,
        withMessage(isSent, async ({ chat, random, ledger, user }, message) => {
            const { payload } = await chat.react(message, random.pick(EMOJI));
            ledger.reacted(user, payload);
        }),
    ],
    pin: [20, withMessage(isSent, ({ chat }, message) => chat.pin(message, !message.pinnedAt))],
    unpin: [
        15,
        ({ chat, conversation: { pinnedMessages }, random }) =>
            pinnedMessages.length ? chat.pin(random.pick(pinnedMessages), false) : false,
    ],
    confirm: [
        30,
        withMessage(
            (message, { user }) => message.asksConfirmation && message.senderId !== user.id,
            ({ chat }, message) => chat.confirm(message),
        ),
    ],
    remind: [
        8,
        withMessage(
            (message, { user }) =>
                isSent(message) && message.asksConfirmation && message.senderId === user.id,
            ({ chat, background }, message) => background(chat.remind(message)),
        ),
    ],
    retry: [
        10,
        withMessage(
            ({ failure, seq }) => failure && !seq,
            ({ chat }, message) => chat.retry(message),
        ),
    ],
    read: [110, withMessage(isSent, ({ chat }, one) => chat.markRead(one.conversationId, one.seq))],
    changeSettings: [
        30,
        ({ chat, conversation, random }) => {
            const setting = random.pick(['muted', 'pinned', 'archived', 'markedUnread']);
            return chat.changeSettings(conversation.id, { [setting]: !conversation[setting] });
        },
    ],
    type: [
        20,
        ({ chat, conversation, ledger, user, random }) => {
            user.drafts[conversation.id] = random.chance(0.5) ? ledger.newText() : undefined;
            chat.saveDraft(conversation.id, { text: user.drafts[conversation.id] });
            chat.announceTyping(conversation.id);
        },
    ],
    search: [10, ({ chat }) => void chat.searchCache((text) => text.includes('7'))],
    watchDocument: [
        5,
        ({ chat, random, people }) => chat.watchDocument(random.pick(people).document.id),
    ],
    switchConversation: [
        70,
        ({ chat, user, random, background }) => {
            const { id } = random.pick(chat.getState().list);
            user.show(id);
            background(chat.showUnread(id));
        },
    ],
    scroll: [
        50,
        ({ chat, conversation, random, background }) =>
            background(
                chat[random.pick(['loadOlder', 'loadNewer', 'showLatest'])](conversation.id),
            ),
    ],
    jump: [
        25,
        ({ chat, conversation, random, ledger, background }) => {
            const messageId = random.pick(ledger.knownIds(conversation.id));
            return messageId ? background(chat.showMessage(conversation.id, messageId)) : false;
        },
    ],
    openDirect: [
        5,
        ({ chat, random, people, background }) =>
            background(chat.openDirect(random.pick(people).id)),
    ],
    addMember: [
        20,
        asAdmin(({ chat, conversation, random, people }) =>
            chat.addMembers(conversation.id, [random.pick(people).id]),
        ),
    ],
    removeMember: [
        5,
        (moment) => {
            const { chat, conversation, random, ledger, user, background } = moment;
            if (conversation.memberIds.length < 3) return false;
            const memberId = conversation.isAdmin ? random.pick(conversation.memberIds) : user.id;
            ledger.mayLoseAccess(memberId, conversation.id);
            return background(chat.removeMember(conversation.id, memberId));
        },
    ],
    setAdmin: [
        8,
        asAdmin(({ chat, conversation, random }) =>
            chat.setAdmin(conversation.id, random.pick(conversation.memberIds), random.chance(0.6)),
        ),
    ],
    changeGroup: [
        8,
        asAdmin(({ chat, conversation, random, ledger }) =>
            chat.changeGroup(conversation.id, {
                title: ledger.newText(),
                adminsOnly: random.chance(0.1),
                historyVisible: random.chance(0.5),
            }),
        ),
    ],
    createGroup: [
        2,
        ({ chat, people, ledger, background }) =>
            chat.getState().list.length < 8
                ? background(
                      chat.createGroup({
                          memberIds: people.map(({ id }) => id),
                          title: ledger.newText(),
                      }),
                  )
                : false,
    ],
};

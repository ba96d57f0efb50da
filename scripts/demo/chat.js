export async function seedChat({ people }) {
    const { mai, jonas, lan, tom, priya, omar, grace } = people;
    const everyone = Object.values(people);
    const at = ({ user }) => `@${user.fullName}`;

    const start = (person, others, details) =>
        person.post('/conversations', { memberIds: others.map(({ id }) => id), ...details });
    const say = (person, { id }, body, details) =>
        person.post(`/conversations/${id}/messages`, { body, ...details });
    const all = (persons, act) => Promise.all(persons.map(act));
    const read = (persons, { conversationId, seq }) =>
        all(persons, (person) => person.post(`/conversations/${conversationId}/read`, { seq }));
    const react = (persons, { id }, emoji) =>
        all(persons, (person) => person.put(`/messages/${id}/reaction`, { emoji, on: true }));
    const pin = (person, { id }) => person.put(`/messages/${id}/pin`, { pinned: true });

    const lunch = await start(tom, everyone, { title: 'Lunch club' });
    await mai.put(`/conversations/${lunch.id}/settings`, { muted: true });
    await say(tom, lunch, 'The noodle place has reopened. Who is in for 12:30?');
    await react([lan, omar, jonas], await say(lan, lunch, 'Phở for me, please 🍜'), '🙌');
    await say(omar, lunch, 'I will book a table for five.');

    const finance = await start(priya, [omar, mai, grace], { title: 'Quarter close' });
    await say(priya, finance, 'Expense claims for the quarter are due on *Friday*.');
    const claims = await omar.addFile('Open claims.csv', 'Team,Claims\nOperations,4\nFinance,1\n', {
        purpose: 'chat',
    });
    const list = await say(omar, finance, 'Still open', { kind: 'file', attachmentId: claims.id });
    await read([priya, mai, grace], list);

    const news = await start(grace, everyone, {
        title: 'Announcements',
        adminsOnly: true,
        historyVisible: true,
    });
    const drill = await say(
        grace,
        news,
        '@all There is a fire drill on Thursday at 10:00. Leave by the east stairs, and meet in the car park.',
        { asksConfirmation: true },
    );
    await pin(grace, drill);
    await read([jonas, lan, priya, omar], drill);
    await all([jonas, lan, priya, omar], (one) => one.post(`/messages/${drill.id}/confirmation`));

    const withGrace = await start(grace, [mai]);
    await read([mai], await say(grace, withGrace, 'Can you bring the site figures tomorrow?'));
    await read([grace], await say(mai, withGrace, 'Yes. Lan is finishing them today.'));

    const withLan = await start(lan, [mai]);
    await say(lan, withLan, 'Chị ơi, hợp đồng Đà Nẵng đã ký xong rồi ạ.');

    const team = await start(mai, [jonas, lan, tom], { title: 'Operations' });
    const plan = await say(
        mai,
        team,
        'This week: warehouse audit on Wednesday, delivery on Friday.',
    );
    await pin(mai, plan);
    await react([jonas, lan, tom], plan, '👍');
    const question = await say(jonas, team, 'Which gate should the driver use?');
    const answer = await say(
        tom,
        team,
        'Gate B. The code is on the delivery note, under `Access`.',
        {
            replyToId: question.id,
        },
    );
    await read([mai, jonas, lan], answer);
    await say(lan, team, 'The stock count is done, and two pallets are short.');
    await say(jonas, team, `${at(mai)} shall I reorder them today?`);
}

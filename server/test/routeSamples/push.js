export default async function samples({ member }) {
    await member.post('/devices', { pushToken: 'a-token', platform: 'ios' });
    return {
        'POST /devices': { body: { pushToken: 'a-token', platform: 'android' } },
        'PATCH /notification-settings': { body: { mentionsOnly: true } },
    };
}

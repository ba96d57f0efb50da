import sharp from 'sharp';
import { PASSWORD } from '../support/person.js';

const samplePicture = () =>
    sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
        .png()
        .toBuffer();

export default async function samples({ member }) {
    const [session] = await member.list('/auth/sessions');
    const person = { id: member.id };
    const account = { username: 'new', fullName: 'New', role: 'employee', password: PASSWORD };
    const avatar = await member.addFile('me.png', await samplePicture(), { purpose: 'avatar' });
    await member.patch('/me', { avatarId: avatar.id });
    return {
        'PATCH /me': { body: { avatarId: avatar.id } },
        'POST /auth/password': { body: { currentPassword: 'not this one', newPassword: PASSWORD } },
        'POST /auth/confirm': { body: { password: PASSWORD } },
        'DELETE /auth/sessions/:id': { params: { id: session.id } },
        'POST /users': { body: { ...account, managerId: member.id } },
        'GET /users/:id': { params: person },
        'PATCH /users/:id': { params: person, body: { active: false } },
        'POST /users/:id/password': { params: person, body: { password: PASSWORD } },
    };
}

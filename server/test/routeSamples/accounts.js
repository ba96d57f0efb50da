import { PASSWORD } from '../support/person.js';

export default async function samples({ member }) {
    const [session] = await member.list('/auth/sessions');
    const person = { id: member.id };
    const account = { username: 'new', fullName: 'New', role: 'employee', password: PASSWORD };
    return {
        'POST /auth/password': { body: { currentPassword: 'not this one', newPassword: PASSWORD } },
        'POST /auth/confirm': { body: { password: PASSWORD } },
        'DELETE /auth/sessions/:id': { params: { id: session.id } },
        'POST /users': { body: { ...account, managerId: member.id } },
        'GET /users/:id': { params: person },
        'PATCH /users/:id': { params: person, body: { active: false } },
        'POST /users/:id/password': { params: person, body: { password: PASSWORD } },
    };
}

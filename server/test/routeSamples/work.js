import { addPhoto, HEAD_OFFICE, punchBody } from '../support/work.js';

export default async function samples({ admin, manager, member, SECRET }) {
    const newSite = { ...HEAD_OFFICE, name: SECRET };
    const newTask = { title: SECRET, assigneeId: member.id };
    const newPost = { title: SECRET, body: SECRET, imageId: await addPhoto(admin, 'post') };
    const attachmentIds = [await addPhoto(member, 'request')];
    const newRequest = { type: 'other', reason: SECRET, attachmentIds };
    const punch = await punchBody(member);

    const idOf = async (created) => ({ id: (await created).id });
    const site = await idOf(admin.post('/sites', newSite));
    const task = await idOf(manager.post('/tasks', newTask));
    const post = await idOf(admin.post('/posts', newPost));
    const request = await idOf(member.post('/requests', newRequest));
    const parent = { parentType: 'task', parentId: task.id };
    await member.post('/comments', { ...parent, body: SECRET });
    await member.post('/attendance/check-in', punch);

    return {
        'PATCH /company': { body: { allowCheckInWithoutPhoto: false } },
        'POST /sites': { body: HEAD_OFFICE },
        'GET /sites/:id': { params: site },
        'PATCH /sites/:id': { params: site, body: { radiusM: 10 } },
        'DELETE /sites/:id': { params: site },
        'POST /tasks': { body: newTask },
        'GET /tasks/:id': { params: task },
        'PATCH /tasks/:id': { params: task, body: { baseVersion: 1, title: 'Mine now' } },
        'GET /comments': { query: parent },
        'POST /comments': { body: { ...parent, body: 'Hello' } },
        'GET /attendance': { query: { userId: member.id } },
        'POST /attendance/check-in': { body: punch },
        'POST /attendance/check-out': { body: punch },
        'POST /requests': { body: newRequest },
        'GET /requests/:id': { params: request },
        'PUT /requests/:id': { params: request, body: newRequest },
        'DELETE /requests/:id': { params: request },
        'POST /requests/:id/decision': { params: request, body: { decision: 'approved' } },
        'POST /requests/:id/withdraw': { params: request },
        'POST /posts': { body: newPost },
        'GET /posts/:id': { params: post },
        'PATCH /posts/:id': { params: post, body: { title: 'Mine now' } },
        'DELETE /posts/:id': { params: post },
        'PUT /posts/:id/like': { params: post, body: { liked: true } },
    };
}

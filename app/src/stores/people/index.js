import { createRecordStore } from '../records.js';

export function addPeople(workspace) {
    const { account, http, sync, userId } = workspace;
    const store = createRecordStore(workspace, 'user');
    // Screens can name the signed-in person before the first sync.
    store.setState({ byId: { [userId]: account.user } });

    const changeProfile = (changes) => sync.after(http.patch('/me', changes));

    workspace.people = {
        ...store,
        issueAccount: (details) => sync.after(http.post('/users', details)),
        changeAccount: (id, changes) => sync.after(http.patch(`/users/${id}`, changes)),
        resetPassword: (id, password) => http.post(`/users/${id}/password`, { password }),
        changeProfile,
        /** Takes a picked photo, or null for none. */
        async changePicture(picked) {
            const uploaded =
                picked && (await workspace.transfers.uploadNow(picked, { purpose: 'avatar' }));
            await changeProfile({ avatarId: uploaded?.file.id ?? null });
        },
        signOutDevice: (sessionId) => http.delete(`/auth/sessions/${sessionId}`),
        changePassword: (passwords) => http.post('/auth/password', passwords),
    };
}

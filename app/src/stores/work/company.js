import { createRecordStore } from '../records.js';

export function createCompany(workspace) {
    const { http, sync } = workspace;
    return {
        ...createRecordStore(workspace, 'company'),
        changeSettings: (changes) => sync.after(http.patch('/company', changes)),
    };
}

export function createSites(workspace) {
    const { http, sync } = workspace;
    return {
        ...createRecordStore(workspace, 'site'),
        add: (site) => sync.after(http.post('/sites', site)),
        change: ({ id }, changes) => sync.after(http.patch(`/sites/${id}`, changes)),
        remove: (id) => sync.after(http.delete(`/sites/${id}`)),
    };
}

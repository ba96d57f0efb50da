import { createRecordStore } from '../records.js';

/** Read from the cache, but written only with a connection. */
export function createRequests(workspace) {
    const { http, sync } = workspace;
    return {
        ...createRecordStore(workspace, 'request'),
        create: (details) => sync.after(http.post('/requests', details)),
        rewriteDraft: (id, details) => sync.after(http.put(`/requests/${id}`, details)),
        removeDraft: (id) => sync.after(http.delete(`/requests/${id}`)),
        decide: (id, decision) => sync.after(http.post(`/requests/${id}/decision`, decision)),
        withdraw: (id) => sync.after(http.post(`/requests/${id}/withdraw`)),
    };
}

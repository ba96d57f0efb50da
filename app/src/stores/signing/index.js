import { createRecordStore } from '../records.js';

export function addSigning(workspace) {
    workspace.signing = createRecordStore(workspace, 'signatureFlow');
}

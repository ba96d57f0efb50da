import { keepFilesNamedIn } from '../files/sweep.js';
import { syncRecords } from '../sync/records.js';
import { flowsForDevice, versionsLent } from './access.js';
import { endFlowsNeeding } from './ending.js';
import { keptAmong, refuseIfSignedCopy, removeFlowsOf } from './keeping.js';
import { destroySignatures, findSavedSignature } from './savedSignatures.js';
import { noteFlow, openFlowsOfFile } from './steps.js';

export function setup(context) {
    const { hooks } = context;
    syncRecords(context, 'signatureFlow', flowsForDevice);
    syncRecords(context, 'savedSignature', findSavedSignature);

    hooks.add('file:readable', versionsLent);
    hooks.add('document:replacing', refuseIfSignedCopy);
    hooks.add('documents:kept', keptAmong);
    hooks.add('files:inUse', keptAmong);
    keepFilesNamedIn(context, 'savedSignatures', 'signatureImageId');
    hooks.add('files:removing', (tx, fileIds) => removeFlowsOf(context, tx, fileIds));
    hooks.add('file:versionAdded', async (tx, { id, version }) => {
        if (version > 1)
            for (const flow of await openFlowsOfFile(tx, id)) noteFlow(context, tx, flow);
    });

    hooks.add('account:passwordReset', (tx, user) => destroySignatures(context, tx, user));
    hooks.add(
        'account:changed',
        (tx, { before, after }) =>
            before.active && !after.active && endFlowsNeeding(context, tx, after),
    );
}

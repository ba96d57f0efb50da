import { logConfirmation, logReading } from './activity.js';
import { addDocument } from './add.js';
import { addDocumentsSync, announceTo } from './announce.js';
import { createGroupFolder, followMembers, renameGroupFolder } from './groups.js';
import { expireTrash } from './purge.js';
import { findDocuments, traceItem } from './records.js';

export function setup(context) {
    const { db, hooks, jobs, log } = context;

    hooks.add('documents:find', findDocuments);
    hooks.add('documents:add', (tx, actor, file) => addDocument(context, tx, actor, file));
    hooks.add('file:served', async (actor, file, intent) => {
        if (file.purpose !== 'document') return;
        // Files must still open when the disk is too full to take the entry.
        await logReading(db, actor, file, intent === 'open' ? 'opened' : 'downloaded').catch(
            (err) => log.warn({ err }, 'could not record that a document was read'),
        );
    });
    hooks.add('file:confirmed', (tx, actor, file) => logConfirmation(context, tx, actor, file));
    hooks.add('file:processed', async (tx, { id, companyId, purpose, createdById }) => {
        if (purpose !== 'document') return;
        const { grants } = await traceItem(tx, { id: createdById, companyId }, id);
        await announceTo(context, tx, companyId, grants);
    });

    hooks.add('group:created', (tx, group) => createGroupFolder(context, tx, group));
    hooks.add('group:renamed', (tx, group) => renameGroupFolder(context, tx, group));
    hooks.add('group:membersChanged', (tx, change) => followMembers(context, tx, change));

    addDocumentsSync(context);
    jobs.every('expire-trash', 6 * 3_600_000, () => expireTrash(context));
}

import { writeOnce } from '../sync/queuedWrites.js';
import { getFile, isPersonal } from './access.js';
import { uploadedContent } from './content.js';
import { MAX_BYTES_PAST_QUOTA } from './quota.js';
import { insertFile } from './store.js';
import { spendUpload } from './uploads.js';

/**
 * Spends an upload on `write(tx, content)`, which returns a file's id, and answers with that file.
 * A repeat succeeds even if the upload has since been swept, so a failure to read it is raised
 * only once the write is known to be new.
 */
export async function saveUpload(context, actor, body, write) {
    const { content, failure } = await uploadedContent(context, actor, body).then(
        (content) => ({ content }),
        (failure) => ({ failure }),
    );
    const id = await writeOnce(context.db, actor, body, async (tx) => {
        if (failure) throw failure;
        const fileId = await write(tx, content);
        await spendUpload(tx, body.uploadId, fileId);
        return fileId;
    });
    return getFile(context, context.db, actor, id);
}

export const createFile = (context, actor, body) =>
    saveUpload(context, actor, body, async (tx, content) => {
        const file = { ...body, content };
        if (body.purpose !== 'document') {
            const pastQuota = isPersonal(body) && content.sizeBytes <= MAX_BYTES_PAST_QUOTA;
            return insertFile(context, tx, actor, file, { pastQuota });
        }
        const [id] = await context.hooks.run('documents:add', tx, actor, file);
        return id;
    });

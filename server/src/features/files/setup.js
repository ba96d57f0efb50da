import { openBlobStore } from '../../infra/blobs/open.js';
import { spareBlob } from '../../infra/blobs/sweep.js';
import { isShownAsAvatar } from './access.js';
import { keepFilesNamedIn, sweepStorage } from './sweep.js';

export async function setup(context) {
    const { db, hooks, jobs, settings } = context;

    context.blobs = await openBlobStore(settings, { beforePut: (sha256) => spareBlob(db, sha256) });
    hooks.add('server:stopping', context.blobs.close);
    hooks.add('blobs:references', { table: 'fileVersions', column: 'sha256' });
    hooks.add('blobs:references', { table: 'uploads', column: 'sha256' });

    keepFilesNamedIn(context, 'users', 'avatarId');
    hooks.add('file:readable', isShownAsAvatar);

    jobs.every('sweep-storage', 6 * 3_600_000, () => sweepStorage(context));
}

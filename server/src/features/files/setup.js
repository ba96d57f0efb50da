import { openBlobStore } from '../../infra/blobs/open.js';
import { spareBlob } from '../../infra/blobs/sweep.js';
import { avatarsAmong } from './access.js';
import { sweepStorage } from './sweep.js';

export async function setup(context) {
    const { db, hooks, jobs, settings } = context;

    context.blobs = await openBlobStore(settings, { beforePut: (sha256) => spareBlob(db, sha256) });
    hooks.add('server:stopping', context.blobs.close);
    hooks.add('blobs:references', { table: 'fileVersions', column: 'sha256' });
    hooks.add('blobs:references', { table: 'uploads', column: 'sha256' });

    hooks.add('files:inUse', avatarsAmong);
    hooks.add(
        'file:readable',
        async (db, _actor, file) =>
            file.purpose === 'avatar' && (await avatarsAmong(db, [file.id])).length > 0,
    );

    jobs.every('sweep-storage', 6 * 3_600_000, () => sweepStorage(context));
}

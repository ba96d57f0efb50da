import { createDownloader } from '../../services/transfers.download.service.js';
import { createLink } from '../../services/transfers.link.service.js';
import { createUploader } from '../../services/transfers.upload.service.js';
import { createVault } from '../../services/transfers.vault.service.js';
import { newKey } from '../../utils/keys.js';
import { createCopies } from './copies.js';
import { createDownloads } from './downloads.js';
import { createTransfers } from './transfers.js';

export function addFiles(workspace) {
    const { lifecycle } = workspace;
    const { localFiles } = workspace.platform;
    const vault = createVault(workspace);
    const exchange = createLink(workspace);
    const uploader = createUploader(workspace, { vault, exchange });
    const download = createDownloader(workspace, { vault, exchange });
    const copies = createCopies(workspace);

    workspace.downloads = createDownloads(workspace, { download, copies, vault });
    workspace.transfers = {
        ...createTransfers(workspace, { uploader, copies }),
        /** For a form that needs a connection anyway: nothing is queued, and a failure is thrown. */
        async uploadNow(picked, target, options = {}) {
            const upload = await uploader.prepare(picked, { id: newKey(), target });
            try {
                const result = await uploader.send(upload, options);
                const { file, sha256 } = result;
                if (file) await copies.adopt(file, { ...upload, sha256 });
                return result;
            } finally {
                if (!copies.owns(upload.path)) await localFiles.remove(upload.path);
            }
        },
        pickedFromBase64: async (base64, details) => ({
            ...details,
            ...(await localFiles.fromBase64(base64)),
        }),
    };

    lifecycle.on('start', () => {
        const inUse = [...copies.where(Boolean), ...workspace.transfers.getState().items];
        vault.sweep(inUse.map(({ path }) => path)).catch((error) => console.warn(error));
    });
    lifecycle.on('erase', vault.erase);
}

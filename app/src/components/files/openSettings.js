import { permissions } from '../../platform/permissions.js';
import { toast } from '../ui/toast.js';

/** The action of an "Open settings" button. */
export async function openSettings() {
    if (await permissions.openSettings()) return;
    toast.info('Use the icon beside the address bar to allow it for this site, then try again.');
}

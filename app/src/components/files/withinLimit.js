import { sizeRefusal } from '../../services/transfers.upload.service.js';
import { toast } from '../ui/toast.js';

/** Hands on the picked files that can be uploaded, and says why the others cannot. */
export async function handOnWithinLimit(picked, onPicked) {
    const refusals = picked.map(sizeRefusal).filter(Boolean);
    if (refusals.length) toast.error(refusals.map(({ message }) => message).join('\n'));
    const allowed = picked.filter((file) => !sizeRefusal(file));
    if (allowed.length) await onPicked(allowed);
}

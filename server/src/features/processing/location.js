import { invalid } from '../../../../domain/errors.js';
import { isPicture } from './formats.js';
import { taskFile } from './workers.js';

// A picture with neither kind of metadata can be passed without waking a worker.
const METADATA_MARKS = ['Exif', 'eXIf', 'EXIF', 'exif', 'adobe:ns:meta', 'adobe.xmp'];

/** The photo without the place where it was taken, or nothing if it names none. */
export async function stripLocation({ blobs, workers }, { mime, sha256 }) {
    if (!isPicture(mime)) return undefined;
    const bytes = await blobs.readAll(sha256);
    if (!METADATA_MARKS.some((mark) => bytes.includes(mark))) return undefined;

    const run = (task, input) => workers.requests.run(taskFile('pictures'), task, input);
    try {
        const isLocated = await run('hasLocation', bytes);
        return isLocated ? await run('withoutMetadata', { bytes, mime }) : undefined;
    } catch (error) {
        if (!error.problem) throw error;
        throw invalid('This photo cannot be read, so its location cannot be removed');
    }
}

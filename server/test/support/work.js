import sharp from 'sharp';
import { queued } from './person.js';

export const HEAD_OFFICE = { name: 'Head office', lat: 52.52, lng: 13.405 };
export const AT_THE_DOOR = { lat: 52.5205, lng: 13.405 };
export const TWO_KM_AWAY = { lat: 52.538, lng: 13.405 };

export const plainPhoto = () =>
    sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
        .jpeg()
        .toBuffer();

/** Uploads a photo for a purpose, and returns the file's id. */
export const addPhoto = async (person, purpose) =>
    (await person.addFile('photo.jpg', await plainPhoto(), { purpose })).id;

/** The body of a check-in or check-out at the head office, with a new selfie. */
export const punchBody = async (person, extra) => ({
    ...AT_THE_DOOR,
    photoId: await addPhoto(person, 'selfie'),
    ...queued(),
    ...extra,
});

/** Ana and Ben report to the manager, who reports to the director. The rival manages nobody. */
export async function hireChain({ hire }) {
    const director = await hire({ fullName: 'Grace Okafor', role: 'manager' });
    const manager = await hire({ fullName: 'Mai Anh', role: 'manager', managerId: director.id });
    const [ana, ben, rival] = await Promise.all([
        hire({ fullName: 'Ana Silva', managerId: manager.id }),
        hire({ fullName: 'Ben Cole', managerId: manager.id }),
        hire({ fullName: 'Priya Shah', role: 'manager' }),
    ]);
    return { director, manager, ana, ben, rival };
}

/** The records of one kind that a fresh sign-in would be given. */
export async function snapshotOf(person, kind) {
    const { updates } = await person.post('/sync', { cursors: { [kind]: null } });
    return updates[kind].records;
}

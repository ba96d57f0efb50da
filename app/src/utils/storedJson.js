export const readJson = async (disk, key) => JSON.parse((await disk.getItem(key)) ?? 'null');

/** Every value on a disk, by its key. Another browser tab may remove one between the two reads. */
export async function readAllJson(disk) {
    const stored = Object.entries(await disk.getMany(await disk.getAllKeys()));
    return Object.fromEntries(
        stored.flatMap(([key, json]) => (json ? [[key, JSON.parse(json)]] : [])),
    );
}

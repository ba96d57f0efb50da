import { readAllJson, readJson } from '../../utils/storedJson.js';
import { createTurns } from '../../utils/turns.js';

/** JSON records by id on a disk that browser tabs share. Steps run one at a time, in order. */
export function createLedger(disk) {
    const { inTurn, settled } = createTurns();
    const read = (id) => readJson(disk, id);
    const write = (record) => disk.setItem(record.id, JSON.stringify(record));

    return {
        all: () => inTurn(async () => Object.values(await readAllJson(disk))),
        read: (id) => inTurn(() => read(id)),
        write: (record) => inTurn(() => write(record)),
        /** Gives the changed record, or null if it is gone. */
        change: (id, changes) =>
            inTurn(async () => {
                const record = await read(id);
                if (!record) return null;
                await write({ ...record, ...changes });
                return { ...record, ...changes };
            }),
        remove: (id) => inTurn(() => disk.removeItem(id)),
        settled,
    };
}

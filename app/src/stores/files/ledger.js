/** JSON records by id on a disk that browser tabs share. Steps run one at a time, in order. */
export function createLedger(disk) {
    let turn = Promise.resolve();
    function inTurn(work) {
        const done = turn.then(work);
        turn = done.catch(() => {});
        return done;
    }
    const read = async (id) => JSON.parse((await disk.getItem(id)) ?? 'null');
    const write = (record) => disk.setItem(record.id, JSON.stringify(record));

    return {
        all: () =>
            inTurn(async () => {
                const found = await disk.getMany(await disk.getAllKeys());
                return Object.values(found)
                    .filter(Boolean)
                    .map((json) => JSON.parse(json));
            }),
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
        settled: () => turn,
    };
}

const FLUSH_DELAY_MS = 300;
// Android cannot read back a value of 2 MB, and a character takes up to three bytes.
const PART_LENGTH = 400_000;
// Older Android takes at most 999 values in one query.
const KEYS_PER_READ = 900;

function split(json) {
    const parts = [];
    for (let start = 0; start < json.length;) {
        const end = start + PART_LENGTH;
        // Half of a surrogate pair would not survive being stored as UTF-8.
        const cut = /[\ud800-\udbff]/.test(json.charAt(end - 1)) ? end + 1 : end;
        parts.push(json.slice(start, cut));
        start = cut;
    }
    return parts;
}

/**
 * What can be fetched again, kept so that screens open at once and offline. Two browser tabs may
 * overwrite each other's values, so each value must be whole in itself, with its own sync cursor.
 */
export function createCache(disk) {
    const unsaved = new Map();
    let timer = null;
    let saving = Promise.resolve();
    let closed = false;
    let gathering = null;

    // A value is stored as `key#0`, `key#1` and so on, ended by an empty part.
    const partKeys = (key, count) => Array.from({ length: count }, (_, index) => `${key}#${index}`);

    async function save(values) {
        const entries = {};
        for (const [key, value] of values) {
            const parts = [...split(JSON.stringify(value)), ''];
            partKeys(key, parts.length).forEach(
                (partKey, index) => (entries[partKey] = parts[index]),
            );
        }
        const touched = new Set(values.map(([key]) => key));
        const replaced = (await disk.getAllKeys()).filter((partKey) => touched.has(keyOf(partKey)));
        await disk.setMany(entries);
        const removed = new Set(values.filter(([, value]) => value === null).map(([key]) => key));
        const stale = replaced.filter((partKey) => !(partKey in entries));
        await disk.removeMany([...stale, ...[...removed].flatMap((key) => partKeys(key, 2))]);
    }

    const keyOf = (partKey) => partKey.slice(0, partKey.lastIndexOf('#'));

    function flush() {
        clearTimeout(timer);
        timer = null;
        const values = [...unsaved];
        unsaved.clear();
        if (values.length) {
            saving = saving.then(() => save(values)).catch((error) => console.warn(error));
        }
        return saving;
    }

    function write(key, value) {
        if (closed) return;
        unsaved.set(key, value);
        timer ??= setTimeout(flush, FLUSH_DELAY_MS);
    }

    /** Reads that begin together share one trip to the disk: a start makes one for each chat. */
    function readTogether(keys) {
        if (!gathering || gathering.keys.length >= KEYS_PER_READ) {
            const batch = { keys: [] };
            batch.found = Promise.resolve().then(() => {
                if (gathering === batch) gathering = null;
                return disk.getMany(batch.keys);
            });
            gathering = batch;
        }
        gathering.keys.push(...keys);
        return gathering.found;
    }

    return {
        /** The value, or null. */
        async read(key) {
            if (unsaved.has(key)) return unsaved.get(key);
            await saving;
            for (let count = 2; ; count *= 8) {
                const keys = partKeys(key, count);
                const found = await readTogether(keys);
                const parts = keys.map((partKey) => found[partKey]);
                const end = parts.findIndex((part) => !part);
                if (end >= 0) return JSON.parse(parts.slice(0, end).join('') || 'null');
            }
        },
        /** Saved a moment later, so the value must not be changed afterwards. */
        write,
        remove: (key) => write(key, null),
        async keys(prefix) {
            await flush();
            const keys = new Set((await disk.getAllKeys()).map(keyOf));
            return [...keys].filter((key) => key.startsWith(prefix));
        },
        flush,
        close() {
            closed = true;
            return flush();
        },
    };
}

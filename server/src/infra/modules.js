import { readdirSync } from 'node:fs';

/** Imports each script in a folder, and returns `[name, module]` pairs in the order of names. */
export function importFolder(folderUrl) {
    const files = readdirSync(folderUrl).filter((file) => file.endsWith('.js'));
    return Promise.all(
        files
            .sort()
            .map(async (file) => [file.slice(0, -3), await import(new URL(file, folderUrl))]),
    );
}

import { existsSync, readdirSync } from 'node:fs';

const HERE = new URL('./', import.meta.url);

/** Imports the file of this name from each feature that has one, in the order of their names. */
export function importFeatures(fileName) {
    const files = readdirSync(HERE)
        .sort()
        .map((feature) => new URL(`${feature}/${fileName}`, HERE))
        .filter(existsSync);
    return Promise.all(files.map((file) => import(file)));
}

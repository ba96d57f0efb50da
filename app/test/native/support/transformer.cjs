// babel-jest, with one cache for the Android and the iOS run, where Jest keeps one for each.
// Babel's output is the same for both, and compiling React Native is much of a run's time.
const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const babel = require('babel-jest').createTransformer();

const getCacheKey = (source, file, options) =>
    babel.getCacheKey(source, file, { ...options, configString: '' });

function compile(source, file, options) {
    const kept = path.join(
        options.config.cacheDirectory,
        `babel-${getCacheKey(source, file, options)}`,
    );
    if (existsSync(kept)) return JSON.parse(readFileSync(kept, 'utf8'));
    const compiled = babel.process(source, file, options);
    // Another worker must not read half of it.
    writeFileSync(`${kept}-${process.pid}`, JSON.stringify(compiled));
    renameSync(`${kept}-${process.pid}`, kept);
    return compiled;
}

module.exports = { getCacheKey, process: compile };

// All of the phone build that needs no Android or Apple SDK: autolinking, codegen, and the two
// release bundles compiled to Hermes bytecode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT, run, step } from './support/programs.js';

const PLATFORMS = ['android', 'ios'];
const HERMESC = {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};

const cwd = path.join(ROOT, 'app');
const installed = (...parts) => path.join(ROOT, 'node_modules', ...parts);
const CLI = installed('react-native/cli.js');
const output = mkdtempSync(path.join(tmpdir(), 'native-check-'));
process.on('exit', () => rmSync(output, { recursive: true, force: true }));

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));
const ask = (...args) => execFileSync(process.execPath, [CLI, ...args], { cwd, encoding: 'utf8' });
const hasNativeCode = (name) => existsSync(installed(name, 'android/src'));

function checkAutolinking() {
    step('Autolinking');
    const { dependencies } = JSON.parse(ask('config'));
    const native = Object.keys(readJson(path.join(cwd, 'package.json')).dependencies).filter(
        hasNativeCode,
    );
    for (const name of native) {
        for (const platform of PLATFORMS) {
            assert.ok(
                dependencies[name]?.platforms[platform],
                `${name} is not linked on ${platform}`,
            );
        }
    }
    console.log(`${native.length} native libraries are linked on both platforms`);
    return native;
}

function checkCodegen(platform) {
    step(`Codegen for ${platform}`);
    const generated = path.join(output, `codegen-${platform}`);
    const log = ask('codegen', '--platform', platform, '--outputPath', generated);
    // The command reports a failure in its log alone.
    assert.ok(existsSync(generated) && !/Error/.test(log), log);
}

function checkBundle(platform, linked) {
    step(`Bundling for ${platform}`);
    const bundle = path.join(output, `${platform}.js`);
    const options = {
        platform,
        dev: 'false',
        minify: 'false',
        'entry-file': 'index.js',
        'bundle-output': bundle,
        'sourcemap-output': `${bundle}.map`,
    };
    ask('bundle', ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]));

    const sources = readJson(`${bundle}.map`).sources.map((file) => file.replaceAll('\\', '/'));
    const twins = sources.filter((file) => /\/app\/src\/.*\.web\.js$/.test(file));
    assert.deepEqual(twins, [], 'Browser code is in the phone bundle');
    const packages = new Set(
        sources.map((file) => file.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1]),
    );
    const unlinked = [...packages].filter(
        (name) => name && hasNativeCode(name) && !linked.includes(name),
    );
    assert.deepEqual(unlinked, [], 'These have native code, but are not in app/package.json');

    const hermesc = installed('hermes-compiler/hermesc', HERMESC[process.platform]);
    run(hermesc, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);
    console.log(`${(statSync(`${bundle}.hbc`).size / 2 ** 20).toFixed(1)} MB of bytecode`);
}

const linked = checkAutolinking();
for (const platform of PLATFORMS) {
    checkCodegen(platform);
    checkBundle(platform, linked);
}

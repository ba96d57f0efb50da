// All of the phone build that needs no Android or Apple SDK: autolinking, codegen, and the two
// release bundles compiled to Hermes bytecode.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT, step } from './support/programs.js';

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
const outputOf = async (program, args) =>
    (await promisify(execFile)(program, args, { cwd })).stdout;
// Room for Babel's garbage, which saves an eighth of Metro's time.
const ask = (...args) => outputOf(process.execPath, ['--max-semi-space-size=128', CLI, ...args]);
const hasNativeCode = (name) => existsSync(installed(name, 'android/src'));

async function checkAutolinking() {
    step('Autolinking');
    const { dependencies } = JSON.parse(await ask('config'));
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

async function checkCodegen(platform) {
    const generated = path.join(output, `codegen-${platform}`);
    const log = await ask('codegen', '--platform', platform, '--outputPath', generated);
    // The command reports a failure in its log alone.
    assert.ok(existsSync(generated) && !/Error/.test(log), log);
}

async function checkBundle(platform, linked) {
    const bundle = path.join(output, `${platform}.js`);
    const options = {
        platform,
        dev: 'false',
        minify: 'false',
        'entry-file': 'index.js',
        'bundle-output': bundle,
        'sourcemap-output': `${bundle}.map`,
    };
    await ask(
        'bundle',
        ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
    );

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
    await outputOf(hermesc, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);
    console.log(`${platform}: ${sources.length} modules compiled to bytecode`);
}

const linked = await checkAutolinking();

step('Codegen');
for (const platform of PLATFORMS) await checkCodegen(platform);

// Side by side, because Metro leaves a core idle, which on a small machine is half of them.
step('Bundles');
await Promise.all(PLATFORMS.map((platform) => checkBundle(platform, linked)));

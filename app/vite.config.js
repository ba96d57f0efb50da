import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import babel from '@babel/core';
import { defineConfig, transformWithOxc } from 'vite';

const require = createRequire(import.meta.url);
const here = (...parts) => path.join(import.meta.dirname, ...parts);

/** Our imports name their `.js`, so that Node can run them. Vite alone would miss the twin. */
const browserTwins = {
    name: 'browser-twins',
    enforce: 'pre',
    resolveId: {
        filter: { id: /^\..*\.js$/ },
        handler(source, importer) {
            const twin = path.resolve(path.dirname(importer), source).replace(/\.js$/, '.web.js');
            return twin.startsWith(here('src')) && twin !== importer && existsSync(twin)
                ? twin
                : null;
        },
    },
};

/** React Native code has JSX in `.js` files, and its animations freeze without their Babel plugin. */
const reactNativeSource = {
    name: 'react-native-source',
    enforce: 'pre',
    transform: {
        filter: { id: /(\/app\/(src|web)\/|node_modules\/.*(react-native|flash-list)).*\.js$/ },
        async handler(source, filename) {
            let code = source;
            if (/['"]worklet['"]|useAnimated\w+\(|useDerivedValue\(|Gesture\b.*\(/.test(code)) {
                ({ code } = await babel.transformAsync(code, {
                    filename,
                    configFile: false,
                    parserOpts: { plugins: ['jsx'] },
                    plugins: [require.resolve('react-native-worklets/plugin')],
                }));
            }
            if (!/<\/|\/>/.test(code)) return code === source ? null : { code, map: null };
            return transformWithOxc(code, filename, { lang: 'jsx', jsx: { runtime: 'automatic' } });
        },
    },
};

/**
 * The PDF viewer is a page of its own. Its folder is named by its sources, so that browsers may keep
 * it for good, and it is fetched ahead, so that a stored PDF opens after the connection is lost.
 */
function pdfViewer() {
    const sources = readdirSync(here('web/pdf-viewer')).map((name) => `web/pdf-viewer/${name}`);
    const hash = createHash('sha256');
    for (const file of [...sources, 'buildPdfViewer.js', '../package-lock.json']) {
        hash.update(readFileSync(here(file)));
    }
    const parent = `assets/${hash.digest('hex').slice(0, 10)}`;
    const url = `/app/${parent}/pdf-viewer/`;
    return {
        name: 'pdf-viewer',
        config: () => ({ define: { 'import.meta.env.PDF_VIEWER': JSON.stringify(url) } }),
        transformIndexHtml: () =>
            ['index.html', 'viewer.css', 'viewer.js', 'pdfjsWorker.js'].map((file) => ({
                tag: 'link',
                attrs: { rel: 'prefetch', href: url + file },
                injectTo: 'head',
            })),
        writeBundle({ dir }) {
            const args = [here('buildPdfViewer.js'), path.join(dir, parent)];
            execFileSync(process.execPath, args, { stdio: 'inherit' });
        },
    };
}

export default defineConfig({
    root: here('web'),
    base: '/app/',
    plugins: [browserTwins, reactNativeSource, pdfViewer()],
    define: { __DEV__: 'false', global: 'globalThis', 'process.env': '{}' },
    resolve: {
        alias: [
            {
                find: /^react-native$/,
                replacement: path.dirname(require.resolve('react-native-web/package.json')),
            },
        ],
        extensions: ['.web.js', '.web.mjs', '.mjs', '.js', '.json'],
    },
    build: {
        outDir: here('dist'),
        emptyOutDir: true,
        chunkSizeWarningLimit: 5000,
        reportCompressedSize: false,
        rolldownOptions: { checks: { moduleLevelDirective: false, bundlerTimings: false } },
    },
});

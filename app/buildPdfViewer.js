// Builds the page that shows PDFs into the folder given. The browser build, Gradle and Xcode each
// run this, so the viewer is part of the app and nothing is fetched from outside.
import { cpSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { build } from 'vite';

const SOURCE = path.join(import.meta.dirname, 'web/pdf-viewer');
const PDFJS = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const PDFJS_DATA = ['cmaps', 'standard_fonts', 'wasm', 'LICENSE'];

const outDir = path.resolve(process.argv[2], 'pdf-viewer');

// A WebView runs no modules from file://, so each is bundled as a classic script.
const bundle = (name, entry) =>
    build({
        configFile: false,
        root: SOURCE,
        logLevel: 'error',
        build: {
            outDir,
            emptyOutDir: false,
            target: ['chrome110', 'safari16.4'],
            reportCompressedSize: false,
            lib: {
                entry,
                name,
                formats: ['iife'],
                fileName: () => `${name}.js`,
                cssFileName: name,
            },
        },
    });

rmSync(outDir, { recursive: true, force: true });
await bundle('viewer', path.join(SOURCE, 'viewer.js'));
await bundle('pdfjsWorker', path.join(PDFJS, 'legacy/build/pdf.worker.min.mjs'));
cpSync(path.join(SOURCE, 'index.html'), path.join(outDir, 'index.html'));
for (const name of PDFJS_DATA) {
    cpSync(path.join(PDFJS, name), path.join(outDir, name), { recursive: true });
}

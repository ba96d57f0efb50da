import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

function installedModel(language) {
    const name = `@tesseract.js-data/${language}`;
    try {
        return require.resolve(`${name}/4.0.0_best_int/${language}.traineddata.gz`);
    } catch {
        throw new Error(`bad setting OCR_LANGUAGES: run "npm install ${name}" to add ${language}`);
    }
}

export const requireOcrModels = ({ OCR_LANGUAGES }) => OCR_LANGUAGES.split('+').map(installedModel);

/** Tesseract takes one folder, and would download what it lacks if it were given none. */
export async function ocrModels(settings) {
    const languages = settings.OCR_LANGUAGES;
    const models = requireOcrModels(settings);
    if (models.length === 1) return { languages, folder: path.dirname(models[0]) };

    const folder = path.join(settings.DATA_DIR, 'ocr');
    await mkdir(folder, { recursive: true });
    for (const model of models) await copyFile(model, path.join(folder, path.basename(model)));
    return { languages, folder };
}

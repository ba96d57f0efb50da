// Draws the phone app's launcher icons from app/web/icon.svg. Run it after changing that file.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from './support/programs.js';

const ANDROID_SIDES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const inApp = (file) => path.join(ROOT, 'app', file);
const svg = readFileSync(inApp('web/icon.svg'), 'utf8');
const draw = (source, side) => sharp(Buffer.from(source), { density: 1200 }).resize(side).png();

for (const [density, side] of Object.entries(ANDROID_SIDES)) {
    await draw(svg, side).toFile(
        inApp(`android/app/src/main/res/mipmap-${density}/ic_launcher.png`),
    );
}
// iOS rounds the corners itself, and the App Store refuses transparency.
await draw(svg.replace(/ rx="\d+"/, ''), 1024)
    .removeAlpha()
    .toFile(inApp('ios/EmployeeWorkflow/Images.xcassets/AppIcon.appiconset/icon.png'));

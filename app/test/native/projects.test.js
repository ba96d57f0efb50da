// What Gradle, CocoaPods and Xcode would trip over, as far as it can be told without them.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const inApp = (...parts) => path.resolve(__dirname, '../..', ...parts);
const read = (file) => readFileSync(inApp(file), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);
const missing = (files) => files.filter((file) => !existsSync(file));

const sources = readdirSync(inApp('src'), { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => read(`src/${file}`))
    .join('\n');
const [scheme] = matches(read('src/navigation/linking.js'), /prefixes: \['(\w+):/g);
const [component] = matches(read('index.js'), /registerComponent\('(\w+)'/g);

test('no native library is installed twice, or anywhere but where the projects look', () => {
    const { packages } = JSON.parse(read('../package-lock.json'));
    const isNative = (place) => existsSync(inApp('..', place, 'android/src'));
    const nested = Object.keys(packages).filter((place) => place.lastIndexOf('node_modules') > 0);
    expect(nested.filter(isNative)).toEqual([]);
});

describe('Android', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    const gradle = read('android/app/build.gradle');

    test('every path in the Gradle files exists in this workspace', () => {
        const [packagesDir] = matches(gradle, /packagesDir = file\("(.*)"\)/g);
        const files = [
            ...matches(read('android/settings.gradle'), /includeBuild\(["'](.*?)["']/g).map(
                (place) => inApp('android', place),
            ),
            ...matches(gradle, /"\$packagesDir\/(.*?)"/g).map((place) =>
                inApp('android/app', packagesDir, place.replace('%OS-BIN%', 'linux64-bin')),
            ),
            ...matches(gradle, /"\$appDir\/(.*?)"/g).map((place) => inApp(place)),
        ];
        expect(files).toHaveLength(10);
        expect(missing(files)).toEqual([]);
    });

    test('the manifest declares every permission that the app asks for or needs in a call', () => {
        const asked = matches(sources, /\b(?:ANDROID|PermissionsAndroid\.PERMISSIONS)\.([A-Z_]+)/g);
        const forCalls = [
            'MODIFY_AUDIO_SETTINGS',
            'BLUETOOTH_CONNECT',
            'FOREGROUND_SERVICE_MICROPHONE',
            'POST_NOTIFICATIONS',
        ];
        expect(asked).toContain('CAMERA');
        expect(matches(manifest, /permission\.(\w+)" \/>/g)).toEqual(
            expect.arrayContaining([...asked, ...forCalls]),
        );
        expect(manifest).toContain('foregroundServiceType="microphone"');
    });

    test('every resource named by the manifest or by a notification exists', () => {
        const res = 'android/app/src/main/res';
        const files = [
            ...matches(manifest, /"@(xml\/\w+)"/g),
            ...matches(sources, /smallIcon: '(\w+)'/g).map((name) => `drawable/${name}`),
            'mipmap-anydpi-v26/ic_launcher',
        ];
        expect(missing(files.map((file) => inApp(res, `${file}.xml`)))).toEqual([]);
    });

    test('links open the app, its data stays out of backups, and no release has the debug key', () => {
        expect(manifest).toContain(`android:scheme="${scheme}"`);
        expect(manifest).toContain('android:allowBackup="false"');
        expect(read('android/app/src/main/java/com/employeeworkflow/MainActivity.kt')).toContain(
            `"${component}"`,
        );
        expect(matches(gradle, /signingConfigs\.(\w+)/g)).toEqual(['debug', 'release']);
    });
});

describe('iOS', () => {
    const plist = read('ios/EmployeeWorkflow/Info.plist');
    const valueOf = (key) =>
        matches(
            plist,
            new RegExp(`<key>${key}</key>\\s*(?:<array>\\s*)?<string>(.+)</string>`, 'g'),
        )[0];

    test('each permission that the app asks for is compiled in and has its reason', () => {
        const inPascalCase = (name) =>
            name.toLowerCase().replace(/(?:^|_)(\w)/g, (_, letter) => letter.toUpperCase());
        const asked = matches(sources, /\bIOS\.([A-Z_]+)/g).map(inPascalCase);
        const [compiled] = matches(read('ios/Podfile'), /^setup_permissions\((.*)\)/gm);
        expect(matches(compiled, /'(\w+)'/g).sort()).toEqual([...asked, 'Notifications'].sort());
        for (const name of [...asked, 'PhotoLibrary', 'PhotoLibraryAdd']) {
            expect([name, valueOf(`NS${name}UsageDescription`)]).toEqual([
                name,
                expect.any(String),
            ]);
        }
    });

    test('links, the icon font, background audio and the light appearance are declared', () => {
        expect(
            ['CFBundleURLSchemes', 'UIBackgroundModes', 'UIUserInterfaceStyle'].map(valueOf),
        ).toEqual([scheme, 'audio', 'Light']);
        const fonts = '../node_modules/@react-native-vector-icons/material-design-icons/fonts';
        expect(readdirSync(inApp(fonts))).toEqual([valueOf('UIAppFonts')]);
        const delegate = read('ios/EmployeeWorkflow/SceneDelegate.swift');
        expect(delegate).toContain('RCTLinkingManager');
        expect(delegate).toContain(`"${component}"`);
    });

    test('the app has the scene, and the pods the deployment target, that Xcode 27 demands', () => {
        expect(valueOf('UISceneDelegateClassName')).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate');
        expect(read('ios/Podfile')).toContain('installer.pods_project.targets');
    });

    test('every Swift file is compiled', () => {
        const project = read('ios/EmployeeWorkflow.xcodeproj/project.pbxproj');
        expect(matches(project, /(\w+\.swift) in Sources \*\/,/g).sort()).toEqual(
            readdirSync(inApp('ios/EmployeeWorkflow')).filter((name) => name.endsWith('.swift')),
        );
    });

    test("Xcode's build phase puts the PDF viewer into the app", () => {
        expect(read('ios/EmployeeWorkflow.xcodeproj/project.pbxproj')).toContain(
            '$SRCROOT/build-pdf-viewer.sh',
        );
        const built = mkdtempSync(path.join(tmpdir(), 'xcode-'));
        const env = {
            PATH: process.env.PATH,
            SRCROOT: inApp('ios'),
            PODFILE_DIR: inApp('ios'),
            REACT_NATIVE_PATH: inApp('../node_modules/react-native'),
            TARGET_BUILD_DIR: built,
            UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Employee Workflow.app',
        };
        execFileSync('bash', [inApp('ios/build-pdf-viewer.sh')], { env });
        const files = readdirSync(path.join(built, 'Employee Workflow.app/pdf-viewer'));
        rmSync(built, { recursive: true });
        expect(files).toEqual(
            expect.arrayContaining([
                'index.html',
                'viewer.js',
                'pdfjsWorker.js',
                'cmaps',
                'standard_fonts',
            ]),
        );
    });
});

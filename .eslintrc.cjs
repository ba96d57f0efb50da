const APP_LAYERS = [
    ['navigation'],
    ['screens'],
    ['components', 'hooks'],
    ['stores'],
    ['services'],
    ['platform'],
    ['config', 'theme', 'utils'],
];

// Lowest first. A feature may import those before it, and reaches later ones only through hooks.
const SERVER_FEATURES =
    'sync auth people push files profile chat documents processing search comments company tasks attendance requests news calls signing backup'
        .split(' ')
        .map((name) => `./server/src/features/${name}`);

const zone = (target, from) => ({ target, from, message: 'Imports run one way.' });
const inApp = (folders) => folders.map((folder) => `./app/src/${folder}`);

const zones = [
    ...APP_LAYERS.slice(1).map((layer, above) =>
        zone(inApp(layer), inApp(APP_LAYERS.slice(0, above + 1).flat())),
    ),
    // Stores and services are handed their adapters, so that they also run in plain Node.
    zone(inApp(['stores', 'services']), inApp(['platform', 'theme'])),
    ...SERVER_FEATURES.slice(0, -1).map((feature, at) =>
        zone(feature, SERVER_FEATURES.slice(at + 1)),
    ),
    zone('./app/src', './server'),
    zone('./server/src', './app'),
    zone('./domain', ['./app', './server']),
    zone('./server/src/infra', ['./server/src/features', './server/src/commands']),
    zone('./server/src/features', './server/src/commands'),
    zone(
        './server/src/features/**/!(routes|events).js',
        './server/src/features/*/@(routes|events).js',
    ),
];

const readonly = (names) => Object.fromEntries(names.split(' ').map((name) => [name, 'readonly']));
const HERMES_GLOBALS = readonly(
    'console setTimeout clearTimeout setInterval clearInterval requestAnimationFrame cancelAnimationFrame queueMicrotask AbortController Intl',
);

const lacking = (where) => ({ ...where, message: 'Hermes lacks this.' });
const MISSING_ON_HERMES = [
    ...'toSorted toWellFormed isWellFormed groupBy fromAsync throwIfAborted'
        .split(' ')
        .map((property) => lacking({ property })),
    ...'Segmenter RelativeTimeFormat PluralRules ListFormat DisplayNames'
        .split(' ')
        .map((property) => lacking({ object: 'Intl', property })),
];

const WHOLE_DATE_FNS = {
    selector: 'ImportDeclaration[source.value="date-fns"]',
    message: 'Import date-fns/NAME: Node and Metro load all 300 files behind the index.',
};

// Found by their place or called by name, so that no import shows their use.
const FOUND_AT_RUN_TIME = [
    '*.config.js',
    'app/*.config.js',
    'app/src/**/*.web.js',
    'bench/routes/*.js',
    'server/src/{commands,migrations}/*.js',
    'server/src/features/*/{routes,events,setup}.js',
    'server/src/features/*/tasks/{ocr,scan,stamp}.js',
    'server/test/{routeSamples/*,processing/runaway}.js',
];

module.exports = {
    root: true,
    ignorePatterns: ['app/dist', 'app/android', 'app/ios', 'data', 'demo-data', 'test-results'],
    env: { es2022: true },
    parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
    plugins: ['import'],
    extends: ['eslint:recommended'],
    settings: { react: { version: '19.2' }, 'import/ignore': ['node_modules'] },
    rules: {
        eqeqeq: ['error', 'always', { null: 'ignore' }],
        'no-restricted-syntax': ['error', WHOLE_DATE_FNS],
        'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
        'no-var': 'error',
        'prefer-const': 'error',
        'import/named': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-duplicates': 'error',
        'import/no-unused-modules': [
            'error',
            { unusedExports: true, ignoreExports: FOUND_AT_RUN_TIME },
        ],
        'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
    overrides: [
        { files: ['**'], excludedFiles: ['app/src/**', 'domain/**'], env: { node: true } },
        { files: ['*.test.js'], env: { node: true } },
        { files: ['app/src/**', 'domain/**'], globals: HERMES_GLOBALS },
        { files: ['*.web.js', 'app/web/**', 'e2e/**', 'bench/**'], env: { browser: true } },
        {
            files: ['app/src/**', 'domain/**'],
            excludedFiles: ['*.web.js', '*.test.js'],
            rules: { 'no-restricted-properties': ['error', ...MISSING_ON_HERMES] },
        },
        { files: ['app/test/native/**'], env: { jest: true } },
        {
            files: ['app/**'],
            plugins: ['react-native'],
            extends: [
                'plugin:react/recommended',
                'plugin:react/jsx-runtime',
                'plugin:react-hooks/recommended',
            ],
            rules: {
                'react/prop-types': 'off',
                'react/no-unescaped-entities': 'off',
                'react-native/no-color-literals': 'error',
                'react-native/no-unused-styles': 'error',
            },
        },
        {
            files: ['app/src/stores/**', 'app/src/services/**', 'domain/**'],
            rules: {
                'no-restricted-imports': [
                    'error',
                    { patterns: ['react', 'react-native*', '!react-native-uuid', '@react-*'] },
                ],
            },
        },
    ],
};

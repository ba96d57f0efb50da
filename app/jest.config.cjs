const UNCOMPILED = ['(jest-)?react-native[^/]*', '@react-n[^/]*', '@shopify', '@dr\\.pogodin'];
const ES_MODULES_ONLY = ['standard-navigation', '@noble'];

const project = (platform, tests) => ({
    displayName: platform,
    transform: { '^.+\\.(js|ts|tsx)$': '<rootDir>/test/native/support/transformer.cjs' },
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/test/native'],
    testMatch: [`<rootDir>/test/native/${tests}/*.test.js`],
    resolver: 'react-native-reanimated/jest/resolver.js',
    // The files that Metro takes.
    moduleNameMapper: {
        '^react-native-camera-kit$': 'react-native-camera-kit/src/index.ts',
        '^(\\..*/(?:globals|websocket|polling-xhr))\\.node\\.js$': '$1.js',
    },
    transformIgnorePatterns: [
        `node_modules/(?!(${[...UNCOMPILED, ...ES_MODULES_ONLY].join('|')})/)`,
    ],
});

module.exports = {
    projects: [project('ios', '**'), project('android', 'bothPlatforms')],
    testTimeout: 300_000,
};

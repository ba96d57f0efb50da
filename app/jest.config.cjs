const UNCOMPILED = ['(jest-)?react-native[^/]*', '@react-n[^/]*', '@shopify', '@dr\\.pogodin'];
const ES_MODULES_ONLY = ['standard-navigation', '@noble'];

module.exports = {
    preset: '@react-native/jest-preset',
    testMatch: ['<rootDir>/test/native/**/*.test.js'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    transformIgnorePatterns: [
        `node_modules/(?!(${[...UNCOMPILED, ...ES_MODULES_ONLY].join('|')})/)`,
    ],
    testTimeout: 120_000,
};

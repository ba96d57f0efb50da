module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        // zod uses `export * as`, which the preset leaves alone.
        '@babel/plugin-transform-export-namespace-from',
        // Leaves Paper's unused components out of the bundle.
        'react-native-paper/babel',
        // This one must come last.
        'react-native-worklets/plugin',
    ],
};

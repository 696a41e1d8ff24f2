module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // The worklets plugin must be the last one.
    plugins: ['react-native-worklets/plugin'],
    // Metro's inline requires skip default imports, so every screen would otherwise load at launch.
    overrides: [
        {
            test: filename => filename?.endsWith('registerScreens.ts') ?? false,
            presets: [['module:@react-native/babel-preset', {lazyImportExportTransform: () => true}]],
        },
    ],
    // Jest runs CommonJS, which has no import().
    env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};

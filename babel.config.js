module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // The worklets plugin must be the last one.
    plugins: ['react-native-worklets/plugin'],
    // Jest runs CommonJS, which has no import().
    env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};

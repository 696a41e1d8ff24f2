const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const path = require('node:path');

function createDirectoryPattern(directoryName) {
    const directoryPath = path.join(__dirname, directoryName) + path.sep;
    return new RegExp(`^${directoryPath.replace(/[^\w]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    resolver: {
        // The server has its own node_modules and writes media files. Metro must not crawl or watch them.
        blockList: ['server', 'dist'].map(createDirectoryPattern),
    },
});

import {toByteArray} from 'base64-js';
import {DocumentDirectoryPath, exists, mkdir, moveFile, read, stat, unlink} from 'react-native-fs';

import {createRandomId} from '../../utils/createRandomId';
import type {FileStore} from '../FileStore';

const STORE_DIRECTORY = `${DocumentDirectoryPath}/media`;

function resolvePath(fileName: string): string {
    return `${STORE_DIRECTORY}/${fileName}`;
}

export const nativeFileStore: FileStore = {
    async importFile(temporaryUri) {
        // The iOS player selects its decoder by the extension.
        const extension = temporaryUri.match(/\.\w+$/)?.[0] ?? '';
        const fileName = createRandomId() + extension;
        await mkdir(STORE_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
        // react-native-fs removes the scheme, but does not decode the rest of the URI.
        await moveFile(decodeURIComponent(temporaryUri), resolvePath(fileName));
        return fileName;
    },

    resolveUri: fileName => `file://${resolvePath(fileName)}`,

    async getByteLength(fileName) {
        return (await stat(resolvePath(fileName))).size;
    },

    async readChunk(fileName, offset, byteLength) {
        return toByteArray(await read(resolvePath(fileName), byteLength, offset, 'base64'));
    },

    async deleteFile(fileName) {
        if (await exists(resolvePath(fileName))) {
            await unlink(resolvePath(fileName));
        }
    },
};

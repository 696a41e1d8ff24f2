import {exists, moveFile, read, unlink} from 'react-native-fs';

import {nativeFileStore} from '../../../src/platform/native/nativeFileStore';

jest.mock('react-native-fs', () => ({
    DocumentDirectoryPath: '/documents',
    exists: jest.fn(),
    mkdir: jest.fn(),
    moveFile: jest.fn(),
    read: jest.fn(),
    unlink: jest.fn(),
}));

describe('nativeFileStore', () => {
    test('names an imported file with its extension and without a directory', async () => {
        expect(await nativeFileStore.importFile('file:///tmp/clip.MOV')).toMatch(/^[\w-]+\.MOV$/);
    });

    test('decodes the URI of the file that it moves', async () => {
        const fileName = await nativeFileStore.importFile('file:///tmp/Sunday%20rag%C3%B9.mov');

        expect(moveFile).toHaveBeenLastCalledWith('file:///tmp/Sunday ragù.mov', `/documents/media/${fileName}`);
    });

    test('resolves a file name in the current documents directory', () => {
        expect(nativeFileStore.resolveUri('a.jpg')).toBe('file:///documents/media/a.jpg');
    });

    test('reads byteLength bytes from offset', async () => {
        const content = Buffer.from([0, 127, 128, 255, 7]);
        jest.mocked(read).mockImplementation(async (_path, length = 0, position = 0) =>
            content.subarray(position, position + length).toString('base64'),
        );

        expect([...(await nativeFileStore.readChunk('a.jpg', 1, 3))]).toEqual([127, 128, 255]);
    });

    test('ignores the deletion of a missing file', async () => {
        jest.mocked(exists).mockResolvedValue(false);
        jest.mocked(unlink).mockRejectedValue(new Error('ENOENT'));

        await expect(nativeFileStore.deleteFile('a.jpg')).resolves.toBeUndefined();
    });
});

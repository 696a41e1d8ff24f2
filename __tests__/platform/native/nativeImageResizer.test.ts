import Resizer from '@bam.tech/react-native-image-resizer';

import {nativeImageResizer} from '../../../src/platform/native/nativeImageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
    createResizedImage: jest.fn(async () => ({uri: 'file:///cache/b.jpg', path: '/cache/b.jpg'})),
}));

describe('nativeImageResizer', () => {
    test('returns the URI of the new file', async () => {
        expect(await nativeImageResizer.convertToJpeg('file:///a.heic')).toEqual({
            mediaType: 'photo',
            uri: 'file:///cache/b.jpg',
        });
    });

    test('requests a JPEG of at most 1600 px without metadata', async () => {
        await nativeImageResizer.convertToJpeg('file:///a.heic');

        const [, width, height, format, , , , keepMeta, options] = jest.mocked(Resizer.createResizedImage).mock
            .lastCall!;
        expect({width, height, format, keepMeta, ...options}).toEqual({
            width: 1600,
            height: 1600,
            format: 'JPEG',
            keepMeta: false,
            mode: 'contain',
            onlyScaleDown: true,
        });
    });
});

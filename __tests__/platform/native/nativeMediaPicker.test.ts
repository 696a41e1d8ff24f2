import {launchImageLibrary} from 'react-native-image-picker';

import {nativeMediaPicker} from '../../../src/platform/native/nativeMediaPicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const launchLibrary = jest.mocked(launchImageLibrary);

describe('nativeMediaPicker', () => {
    test('returns a photo', async () => {
        launchLibrary.mockResolvedValue({assets: [{uri: 'file:///a.heic', type: 'image/heic'}]});

        expect(await nativeMediaPicker.pickMedia(['photo'])).toEqual({mediaType: 'photo', uri: 'file:///a.heic'});
    });

    test('returns a video with its duration', async () => {
        launchLibrary.mockResolvedValue({assets: [{uri: 'file:///a.mov', duration: 12.5}]});

        expect(await nativeMediaPicker.pickMedia(['photo', 'video'])).toEqual({
            mediaType: 'video',
            uri: 'file:///a.mov',
            durationSeconds: 12.5,
        });
    });

    test('reports a duration of 0 as unknown', async () => {
        launchLibrary.mockResolvedValue({assets: [{uri: 'file:///a.webm', duration: 0}]});

        expect(await nativeMediaPicker.pickMedia(['video'])).toMatchObject({mediaType: 'video', durationSeconds: null});
    });

    test.each([
        [['photo'], 'photo'],
        [['photo', 'video'], 'mixed'],
    ] as const)('filters %j as mediaType %s', async (mediaTypes, expectedMediaType) => {
        launchLibrary.mockResolvedValue({didCancel: true});

        await nativeMediaPicker.pickMedia(mediaTypes);

        expect(launchLibrary).toHaveBeenLastCalledWith(expect.objectContaining({mediaType: expectedMediaType}));
    });

    test('returns null when the user cancels', async () => {
        launchLibrary.mockResolvedValue({didCancel: true});

        expect(await nativeMediaPicker.pickMedia(['photo'])).toBeNull();
    });

    test('rejects when the library resolves with an errorCode', async () => {
        launchLibrary.mockResolvedValue({errorCode: 'others', errorMessage: 'Unsupported file type'});

        await expect(nativeMediaPicker.pickMedia(['photo'])).rejects.toThrow('others: Unsupported file type');
    });
});

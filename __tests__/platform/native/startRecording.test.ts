import type {CameraVideoOutput} from 'react-native-vision-camera';

import {startRecording} from '../../../src/platform/native/startRecording';

/** Follows the documented contract of Vision Camera's Recorder. */
class FakeRecorder {
    isRecording = false;
    finish = () => {};
    fail = (_error: Error) => {};

    async startRecording(onFinished: (filePath: string) => void, onError: (error: Error) => void) {
        this.isRecording = true;
        this.fail = onError;
        this.finish = () => {
            this.isRecording = false;
            onFinished('/tmp/clip.mov');
        };
    }

    async stopRecording() {
        if (!this.isRecording) {
            throw new Error('not recording');
        }
        this.finish();
    }
}

function startFakeRecording(recorder: Promise<FakeRecorder>) {
    const createRecorder = jest.fn(() => recorder);
    return {createRecorder, ...startRecording({createRecorder} as unknown as CameraVideoOutput, 30)};
}

describe('startRecording', () => {
    const recorder = Promise.resolve(new FakeRecorder());

    test('passes the duration limit to the recorder', () => {
        expect(startFakeRecording(recorder).createRecorder).toHaveBeenCalledWith({maxDuration: 30});
    });

    test('resolves with a file URI when stopped before the recorder has started', async () => {
        const {video, stop} = startFakeRecording(recorder);

        await stop();

        expect(await video).toMatchObject({mediaType: 'video', uri: 'file:///tmp/clip.mov'});
    });

    test('ignores a stop after the recorder has reached the limit', async () => {
        const {stop} = startFakeRecording(recorder);
        (await recorder).finish();

        await expect(stop()).resolves.toBeUndefined();
    });

    test('rejects when the recorder fails', async () => {
        const {video} = startFakeRecording(recorder);

        (await recorder).fail(new Error('disk full'));

        await expect(video).rejects.toThrow('disk full');
    });

    test('rejects when the recorder cannot be created', async () => {
        const {video} = startFakeRecording(Promise.reject(new Error('output is not attached')));

        await expect(video).rejects.toThrow('output is not attached');
    });
});

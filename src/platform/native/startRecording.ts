import type {CameraVideoOutput, Recorder} from 'react-native-vision-camera';

import type {LocalVideo} from '../LocalMedia';

export interface Recording {
    video: Promise<LocalVideo>;
    stop(): Promise<void>;
}

export function startRecording(output: CameraVideoOutput, maxDurationSeconds: number): Recording {
    let startedRecorder: Promise<Recorder>;

    const video = new Promise<LocalVideo>((resolve, reject) => {
        startedRecorder = output.createRecorder({maxDuration: maxDurationSeconds}).then(async recorder => {
            const startTimeMs = Date.now();
            await recorder.startRecording(filePath => {
                const durationSeconds = Math.min(maxDurationSeconds, (Date.now() - startTimeMs) / 1000);
                resolve({mediaType: 'video', uri: `file://${filePath}`, durationSeconds});
            }, reject);
            return recorder;
        });
        startedRecorder.catch(reject);
    });

    return {
        video,
        async stop() {
            // Stopping throws before the recorder has started, and after it has reached maxDuration.
            const recorder = await startedRecorder;
            if (recorder.isRecording) {
                await recorder.stopRecording();
            }
        },
    };
}

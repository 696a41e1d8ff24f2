import {type CSSProperties, type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

import type {CameraProps} from '../../../src/platform/Camera';
import type {LocalVideo} from '../../../src/platform/LocalMedia';
import {encodeJpeg} from './blobs';
import {drawCameraFrame} from './drawCameraFrame';
import {fillParentStyle} from './fillParentStyle';

const FRAME_WIDTH = 720;
const FRAME_HEIGHT = 960;
const FRAME_INTERVAL_MS = 66;
const RECORDER_OPTIONS = {mimeType: 'video/webm', videoBitsPerSecond: 8_000_000};

const canvasStyle: CSSProperties = {...fillParentStyle, objectFit: 'cover'};

function recordUntilStopped(recorder: MediaRecorder, maxDurationSeconds: number): Promise<LocalVideo> {
    return new Promise(resolve => {
        const startTimeMs = Date.now();
        const timeoutId = setTimeout(() => recorder.stop(), maxDurationSeconds * 1000);
        recorder.ondataavailable = event => {
            clearTimeout(timeoutId);
            const durationSeconds = Math.min(maxDurationSeconds, (Date.now() - startTimeMs) / 1000);
            resolve({mediaType: 'video', uri: URL.createObjectURL(event.data), durationSeconds});
        };
        recorder.start();
    });
}

/** Films a drawing on a canvas, and produces real JPEG and WebM files from it. */
export function BrowserCamera({ref, position, isActive, style, onReady}: CameraProps): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const recorderRef = useRef<MediaRecorder>(null);
    const reportReady = useEffectEvent(() => onReady({hasFlash: position === 'back'}));

    useEffect(() => {
        if (!isActive) {
            return;
        }
        const canvas = canvasRef.current!;
        const drawFrame = (): void => drawCameraFrame(canvas, position, performance.now());
        const intervalId = setInterval(drawFrame, FRAME_INTERVAL_MS);
        drawFrame();
        reportReady();
        return () => clearInterval(intervalId);
    }, [isActive, position]);

    useImperativeHandle(ref, () => ({
        takePhoto: () => encodeJpeg(canvasRef.current!, FRAME_WIDTH, FRAME_HEIGHT),
        recordVideo: maxDurationSeconds => {
            recorderRef.current = new MediaRecorder(canvasRef.current!.captureStream(), RECORDER_OPTIONS);
            return recordUntilStopped(recorderRef.current, maxDurationSeconds);
        },
        stopRecording: async () => recorderRef.current?.stop(),
    }));

    return (
        <View style={style}>
            <canvas ref={canvasRef} width={FRAME_WIDTH} height={FRAME_HEIGHT} style={canvasStyle} />
        </View>
    );
}

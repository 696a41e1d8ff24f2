import {type RefObject, useEffect, useRef, useState} from 'react';

import {MAX_VIDEO_DURATION_SECONDS} from '../../entities/VideoDuration';
import type {CameraHandle} from '../../platform/Camera';
import type {LocalMedia, LocalMediaType} from '../../platform/LocalMedia';
import {usePlatform} from '../../platform/PlatformContext';

export type CaptureStatus = 'idle' | 'recording' | 'saving' | 'failed';

interface CameraCaptureState {
    cameraRef: RefObject<CameraHandle | null>;
    status: CaptureStatus;
    startCapture(mediaType: LocalMediaType): Promise<void>;
    stopRecording(): void;
}

export function useCameraCapture(isVisible: boolean, onCapture: (media: LocalMedia) => void): CameraCaptureState {
    const {crashReporter} = usePlatform();
    const cameraRef = useRef<CameraHandle>(null);
    const [status, setStatus] = useState<CaptureStatus>('idle');
    const [isStopRequested, setIsStopRequested] = useState(false);
    // A call or a switch to another app ends the recording, and keeps what was filmed.
    const shouldStop = status === 'recording' && (isStopRequested || !isVisible);

    useEffect(() => {
        if (shouldStop) {
            cameraRef.current?.stopRecording().catch(error => crashReporter.recordError(error));
        }
    }, [shouldStop, crashReporter]);

    async function startCapture(mediaType: LocalMediaType): Promise<void> {
        const camera = cameraRef.current!;
        setIsStopRequested(false);
        setStatus(mediaType === 'photo' ? 'saving' : 'recording');
        try {
            onCapture(
                await (mediaType === 'photo' ? camera.takePhoto() : camera.recordVideo(MAX_VIDEO_DURATION_SECONDS)),
            );
        } catch (error) {
            crashReporter.recordError(error as Error);
            setStatus('failed');
        }
    }

    return {
        cameraRef,
        status: shouldStop ? 'saving' : status,
        startCapture,
        stopRecording: () => setIsStopRequested(true),
    };
}

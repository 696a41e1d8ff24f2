import {type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState} from 'react';
import {
    Camera,
    type CameraRef,
    CommonResolutions,
    useCameraDevice,
    usePhotoOutput,
    useVideoOutput,
} from 'react-native-vision-camera';

import type {CameraProps} from '../Camera';
import {useAudioSessionReservation} from './audioSession';
import {type Recording, startRecording} from './startRecording';

export function NativeCamera(props: CameraProps): ReactElement {
    const {ref, mediaType, position, isActive, isFlashEnabled, isAudioEnabled, style, onReady, onError} = props;
    const cameraRef = useRef<CameraRef>(null);
    const recordingRef = useRef<Recording>(null);
    const [isRunning, setIsRunning] = useState(false);
    // These are the smallest resolutions that cover a 1600 px photo and a 720p video.
    const photoOutput = usePhotoOutput({targetResolution: CommonResolutions.FHD_4_3, containerFormat: 'jpeg'});
    const videoOutput = useVideoOutput({targetResolution: CommonResolutions.HD_16_9, enableAudio: isAudioEnabled});
    const device = useCameraDevice(position);
    const hasFlash = (mediaType === 'photo' ? device?.hasFlash : device?.hasTorch) ?? false;
    const isFlashOn = hasFlash && isFlashEnabled;
    useAudioSessionReservation();

    const reportReady = useEffectEvent(onReady);
    useEffect(() => {
        if (isRunning) {
            reportReady({hasFlash});
        }
    }, [isRunning, hasFlash]);

    async function setTorchMode(mode: 'on' | 'off'): Promise<void> {
        if (isFlashOn) {
            // A torch that is unavailable, for example on a hot device, must not cost the recording.
            await cameraRef.current?.controller?.setTorchMode(mode).catch(() => undefined);
        }
    }

    useImperativeHandle(ref, () => ({
        async takePhoto() {
            const {filePath} = await photoOutput.capturePhotoToFile({flashMode: isFlashOn ? 'on' : 'off'}, {});
            return {mediaType: 'photo', uri: `file://${filePath}`};
        },
        recordVideo(maxDurationSeconds) {
            void setTorchMode('on');
            recordingRef.current = startRecording(videoOutput, maxDurationSeconds);
            return recordingRef.current.video.finally(() => setTorchMode('off'));
        },
        stopRecording: async () => recordingRef.current?.stop(),
    }));

    return (
        <Camera
            ref={cameraRef}
            style={style}
            device={position}
            outputs={[mediaType === 'photo' ? photoOutput : videoOutput]}
            isActive={isActive}
            resizeMode="cover"
            enableNativeZoomGesture
            enableNativeTapToFocusGesture
            onStarted={() => setIsRunning(true)}
            onStopped={() => setIsRunning(false)}
            onError={onError}
        />
    );
}

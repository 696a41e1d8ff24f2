import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import type {CameraCapabilities, CameraPosition} from '../../platform/Camera';
import type {LocalMedia, LocalMediaType} from '../../platform/LocalMedia';
import {usePlatform} from '../../platform/PlatformContext';
import {spacing} from '../../styles/metrics';
import {CameraLayout} from './CameraLayout';
import {CameraModeTabs} from './CameraModeTabs';
import {RecordingCountdown} from './RecordingCountdown';
import {ShutterButton} from './ShutterButton';
import {useCameraCapture} from './useCameraCapture';
import {useMicrophonePermission} from './useMicrophonePermission';

export interface CameraSettings {
    mediaType: LocalMediaType;
    position: CameraPosition;
    isFlashEnabled: boolean;
}

interface Props {
    mediaTypes: readonly LocalMediaType[];
    settings: CameraSettings;
    onChangeSettings(changes: Partial<CameraSettings>): void;
    onCapture(media: LocalMedia): void;
}

const styles = StyleSheet.create({
    messages: {flex: 1, gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none'},
    buttons: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly'},
});

export function CameraCapture({mediaTypes, settings, onChangeSettings, onCapture}: Props): ReactElement {
    const {mediaType, position, isFlashEnabled} = settings;
    const {views, permissions, crashReporter} = usePlatform();
    const isVisible = useIsScreenVisible();
    const isVideo = mediaType === 'video';
    const microphoneStatus = useMicrophonePermission(isVideo, isVisible);
    const {cameraRef, status, startCapture, stopRecording} = useCameraCapture(isVisible, onCapture);
    const [capabilities, setCapabilities] = useState<CameraCapabilities>();
    const [hasCameraFailed, setHasCameraFailed] = useState(false);

    const isCapturing = status === 'recording' || status === 'saving';
    const isReady = capabilities !== undefined && !hasCameraFailed && (!isVideo || microphoneStatus !== undefined);
    const isMicrophoneRefused = microphoneStatus !== undefined && microphoneStatus !== 'granted';
    const hasFlash = capabilities?.hasFlash === true;
    const isFlashOn = hasFlash && isFlashEnabled;

    function handleCameraError(error: Error): void {
        crashReporter.recordError(error);
        // An error during a capture is reported by the capture, which may still deliver its file.
        if (!isCapturing) {
            setCapabilities(undefined);
            setHasCameraFailed(true);
        }
    }

    const controls = (
        <>
            {mediaTypes.length > 1 && (
                <CameraModeTabs
                    value={mediaType}
                    isDisabled={isCapturing}
                    onChange={value => onChangeSettings({mediaType: value})}
                />
            )}
            <View style={styles.buttons}>
                <IconButton
                    icon={isFlashOn ? 'zap' : 'zap-off'}
                    label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
                    color={isFlashOn ? 'accent' : 'onMedia'}
                    isDisabled={isCapturing || !hasFlash}
                    onPress={() => onChangeSettings({isFlashEnabled: !isFlashEnabled})}
                />
                <ShutterButton
                    mediaType={mediaType}
                    isRecording={status === 'recording'}
                    isDisabled={!isReady || status === 'saving'}
                    onPress={status === 'recording' ? stopRecording : () => startCapture(mediaType)}
                />
                <IconButton
                    icon="switch-camera"
                    label={position === 'back' ? 'Use front camera' : 'Use back camera'}
                    color="onMedia"
                    isDisabled={isCapturing}
                    onPress={() => onChangeSettings({position: position === 'back' ? 'front' : 'back'})}
                />
            </View>
        </>
    );

    return (
        <CameraLayout controls={controls}>
            {!hasCameraFailed && (
                <views.Camera
                    {...settings}
                    ref={cameraRef}
                    isActive={isVisible || isCapturing}
                    isAudioEnabled={microphoneStatus === 'granted'}
                    style={StyleSheet.absoluteFill}
                    onReady={setCapabilities}
                    onError={handleCameraError}
                />
            )}
            <View style={styles.messages}>
                {isVideo && isReady && status !== 'saving' && (
                    <RecordingCountdown key={status} isRunning={status === 'recording'} />
                )}
                {hasCameraFailed && (
                    <Notice
                        tone="error"
                        message="The camera didn't start. Another app may be using it."
                        action={{title: 'Retry', onPress: () => setHasCameraFailed(false)}}
                    />
                )}
                {status === 'failed' && <Notice tone="error" message={`That ${mediaType} wasn't saved. Try again.`} />}
                {isVideo && isMicrophoneRefused && !isCapturing && (
                    <Notice
                        icon="mic-off"
                        message="Microphone access is off, so your video will have no sound."
                        action={{title: 'Settings', label: 'Open Settings', onPress: () => permissions.openSettings()}}
                    />
                )}
            </View>
        </CameraLayout>
    );
}

import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {LocalMediaType, LocalPhoto, LocalVideo} from './LocalMedia';

export type CameraPosition = 'back' | 'front';

export interface CameraHandle {
    takePhoto(): Promise<LocalPhoto>;
    /** Resolves when the recording ends, through `stopRecording` or after `maxDurationSeconds`. */
    recordVideo(maxDurationSeconds: number): Promise<LocalVideo>;
    stopRecording(): Promise<void>;
}

export interface CameraCapabilities {
    hasFlash: boolean;
}

export interface CameraProps {
    ref: Ref<CameraHandle>;
    mediaType: LocalMediaType;
    position: CameraPosition;
    isActive: boolean;
    /** Fires the flash for a photo, and keeps the torch on during a recording. */
    isFlashEnabled: boolean;
    /** Must be false without the microphone permission. */
    isAudioEnabled: boolean;
    style?: StyleProp<ViewStyle>;
    /** Called when the camera has started, and again when its capabilities change. */
    onReady(capabilities: CameraCapabilities): void;
    onError(error: Error): void;
}

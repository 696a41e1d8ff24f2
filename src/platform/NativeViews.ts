import type {ComponentType, PropsWithChildren} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {CameraProps} from './Camera';

/** A looping player without controls. It does not receive touches. */
export interface VideoProps {
    uri: string;
    isPaused: boolean;
    isMuted: boolean;
    resizeMode: 'cover' | 'contain';
    style?: StyleProp<ViewStyle>;
    /** Called when the first frame is visible, so that a poster can be removed. */
    onReadyForDisplay?(): void;
}

/** A top-to-bottom gradient. It takes no children and does not receive touches. */
export interface GradientProps {
    colors: string[];
    style?: StyleProp<ViewStyle>;
}

/** Shows a local date and time, and opens the system picker when pressed. */
export interface DatePickerProps {
    value: Date;
    accessibilityLabel: string;
    textColor: string;
    accentColor: string;
    onChange(value: Date): void;
}

export interface NativeViews {
    Camera: ComponentType<CameraProps>;
    Video: ComponentType<VideoProps>;
    Gradient: ComponentType<GradientProps>;
    DatePicker: ComponentType<DatePickerProps>;
    SafeAreaProvider: ComponentType<PropsWithChildren>;
}

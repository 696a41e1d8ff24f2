import type {ReactElement} from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type {GradientProps} from '../NativeViews';

export function NativeGradient({colors, style}: GradientProps): ReactElement {
    return <LinearGradient colors={colors} style={style} pointerEvents="none" />;
}

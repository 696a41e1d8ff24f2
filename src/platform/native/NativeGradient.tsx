import type {ReactElement} from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type {GradientProps} from '../NativeViews';

export function NativeGradient({colors, locations, style}: GradientProps): ReactElement {
    return <LinearGradient colors={colors} locations={locations} style={style} pointerEvents="none" />;
}

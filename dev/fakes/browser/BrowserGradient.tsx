import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {GradientProps} from '../../../src/platform/NativeViews';
import {fillParentStyle} from './fillParentStyle';

const styles = StyleSheet.create({
    container: {pointerEvents: 'none', overflow: 'hidden'},
});

export function BrowserGradient({colors, locations, style}: GradientProps): ReactElement {
    const stops = colors.map((color, index) => (locations ? `${color} ${(locations[index] ?? 1) * 100}%` : color));
    return (
        <View style={[styles.container, style]}>
            <div style={{...fillParentStyle, background: `linear-gradient(${stops.join(', ')})`}} />
        </View>
    );
}

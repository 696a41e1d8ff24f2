import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {GradientProps} from '../../../src/platform/NativeViews';
import {fillParentStyle} from './fillParentStyle';

const styles = StyleSheet.create({
    container: {pointerEvents: 'none', overflow: 'hidden'},
});

export function BrowserGradient({colors, style}: GradientProps): ReactElement {
    return (
        <View style={[styles.container, style]}>
            <div style={{...fillParentStyle, background: `linear-gradient(${colors.join(', ')})`}} />
        </View>
    );
}

import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {usePlatform} from '../platform/PlatformContext';
import {mediaGradientColors} from '../styles/colors';

const styles = StyleSheet.create({
    gradient: {position: 'absolute', top: '50%', right: 0, bottom: 0, left: 0, pointerEvents: 'none'},
});

/** Darkens the lower part of its parent, behind `onMedia` text. */
export function MediaGradient(): ReactElement {
    const {Gradient} = usePlatform().views;

    return <Gradient colors={mediaGradientColors} style={styles.gradient} />;
}

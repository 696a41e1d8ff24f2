import {makeStyles} from '@rneui/themed';
import {type ReactElement, useEffect, useEffectEvent, useRef, useState} from 'react';
import {Animated, Easing, View} from 'react-native';

import {useReduceMotion} from '../../components/accessibilitySettings';
import {Text} from '../../components/Text';
import {radii, spacing} from '../../styles/metrics';

interface Props {
    caption: string;
    isPaused: boolean;
    onFinish: () => void;
}

const REVEAL_DURATION_MS = 2_000;
const TRACK_WIDTH = 120;

const useStyles = makeStyles(({colors}) => ({
    container: {alignItems: 'center', gap: spacing.sm},
    track: {
        width: TRACK_WIDTH,
        height: 6,
        overflow: 'hidden',
        borderRadius: radii.full,
        backgroundColor: colors.border,
    },
    bar: {flex: 1, backgroundColor: colors.primary},
}));

export function RevealCountdown({caption, isPaused, onFinish}: Props): ReactElement {
    const styles = useStyles();
    const isMotionReduced = useReduceMotion();
    const [translateX] = useState(() => new Animated.Value(-TRACK_WIDTH));
    const remainingMsRef = useRef(REVEAL_DURATION_MS);
    const finishReveal = useEffectEvent(onFinish);

    useEffect(() => {
        if (isPaused) {
            return undefined;
        }
        const startTimeMs = Date.now();
        const duration = remainingMsRef.current;
        const animation = Animated.timing(translateX, {
            toValue: 0,
            duration,
            easing: Easing.linear,
            useNativeDriver: true,
        });
        animation.start();
        const timer = setTimeout(() => finishReveal(), duration);

        return () => {
            animation.stop();
            clearTimeout(timer);
            remainingMsRef.current = Math.max(duration - (Date.now() - startTimeMs), 0);
        };
    }, [isPaused, translateX]);

    return (
        <View style={styles.container}>
            {!isMotionReduced && (
                <View style={styles.track}>
                    <Animated.View style={[styles.bar, {transform: [{translateX}]}]} />
                </View>
            )}
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
                {isPaused ? 'Paused' : caption}
            </Text>
        </View>
    );
}

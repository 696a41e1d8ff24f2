import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useReduceMotion} from './accessibilitySettings';

const DURATION_MS = 250;

/** Animates from 0 to 1 once `isStarted` is true. With Reduce Motion the value changes in one step. */
export function useEntranceProgress(isStarted = true): Animated.Value {
    const [progress] = useState(() => new Animated.Value(0));
    const isMotionReduced = useReduceMotion();

    useEffect(() => {
        const animation = Animated.timing(progress, {
            toValue: isStarted ? 1 : 0,
            duration: isMotionReduced || !isStarted ? 0 : DURATION_MS,
            easing: Easing.out(Easing.cubic),
            useNativeDriver: true,
        });
        animation.start();
        return () => animation.stop();
    }, [isMotionReduced, isStarted, progress]);

    return progress;
}

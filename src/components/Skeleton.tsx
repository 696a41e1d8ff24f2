import {makeStyles} from '@rneui/themed';
import {useEffect, useState, type PropsWithChildren, type ReactElement} from 'react';
import {Animated, View, type StyleProp, type ViewStyle} from 'react-native';
import {radii, sizes, spacing} from '../styles/metrics';
import {useReduceMotion} from './accessibilitySettings';
import {TILE_ASPECT_RATIO} from './DishTile';
import {Grid} from './Grid';
import {RowGroup} from './RowGroup';

const PULSE_DURATION_MS = 800;

const useStyles = makeStyles(({colors}) => ({
    group: {gap: spacing.md},
    block: {borderRadius: radii.thumbnail, backgroundColor: colors.border},
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md},
    lines: {flexGrow: 1, gap: spacing.sm},
}));

/** Pulses its blocks together and presents them to screen readers as one loading indicator. */
export function Skeleton({style, children}: PropsWithChildren<{style?: StyleProp<ViewStyle>}>): ReactElement {
    const styles = useStyles();
    const [opacity] = useState(() => new Animated.Value(1));
    const isMotionReduced = useReduceMotion();

    useEffect(() => {
        if (isMotionReduced) {
            return undefined;
        }
        const steps = [0.5, 1].map(toValue =>
            Animated.timing(opacity, {toValue, duration: PULSE_DURATION_MS, useNativeDriver: true}),
        );
        const animation = Animated.loop(Animated.sequence(steps));
        animation.start();
        return () => animation.stop();
    }, [isMotionReduced, opacity]);

    return (
        <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.group, style, {opacity}]}>
            {children}
        </Animated.View>
    );
}

export function SkeletonBlock(
    shape: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius' | 'flex'>,
): ReactElement {
    const styles = useStyles();

    return <View style={[styles.block, shape]} />;
}

export function SkeletonLines(): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.lines}>
            <SkeletonBlock width="70%" height={14} />
            <SkeletonBlock width="45%" height={12} />
        </View>
    );
}

export function RowsSkeleton({count = 6}: {count?: number}): ReactElement {
    const styles = useStyles();

    return (
        <Skeleton>
            <RowGroup>
                {Array.from({length: count}, (_, index) => (
                    <View key={index} style={styles.row}>
                        <SkeletonBlock width={sizes.thumbnail} height={sizes.thumbnail} />
                        <SkeletonLines />
                    </View>
                ))}
            </RowGroup>
        </Skeleton>
    );
}

export function GridSkeleton({count = 4}: {count?: number}): ReactElement {
    const styles = useStyles();

    return (
        <Skeleton>
            <Grid>
                {Array.from({length: count}, (_, index) => (
                    <View key={index} style={styles.group}>
                        <SkeletonBlock aspectRatio={TILE_ASPECT_RATIO} borderRadius={radii.card} />
                        <SkeletonLines />
                    </View>
                ))}
            </Grid>
        </Skeleton>
    );
}

export function CardSkeleton({count = 1}: {count?: number}): ReactElement {
    const styles = useStyles();

    return (
        <Skeleton>
            {Array.from({length: count}, (_, index) => (
                <View key={index} style={styles.group}>
                    <SkeletonBlock aspectRatio={1.6} borderRadius={radii.card} />
                    <SkeletonLines />
                </View>
            ))}
        </Skeleton>
    );
}

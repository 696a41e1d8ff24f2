import {makeStyles} from '@rneui/themed';
import {type ReactElement, useEffect, useState} from 'react';
import {ActivityIndicator, Animated, StyleSheet} from 'react-native';

import {Logo} from '../../components/Logo';
import {Text} from '../../components/Text';
import {spacing} from '../../styles/metrics';
import {useColors} from '../../styles/useColors';
import {useCardLayout} from './useCardLayout';

interface Props {
    /** 0 covers the owner, and 1 is out of sight. */
    liftProgress: Animated.Value;
    /** True while the vote for this dish is being sent. */
    isWaiting: boolean;
}

/** A vote on an ordinary connection completes without a spinner. */
const SPINNER_DELAY_MS = 800;

const useStyles = makeStyles(({colors}) => ({
    cover: {
        ...StyleSheet.absoluteFill,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.sm,
        backgroundColor: colors.surfaceMuted,
    },
    label: {flexShrink: 1},
}));

export function OwnerPlaceholder({liftProgress, isWaiting}: Props): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    const {ownerHeight, maxFontScale} = useCardLayout();
    const [isSlow, setIsSlow] = useState(false);
    const translateY = liftProgress.interpolate({inputRange: [0, 1], outputRange: [0, -ownerHeight]});
    const rotate = liftProgress.interpolate({inputRange: [0, 1], outputRange: ['0deg', '-35deg']});

    useEffect(() => {
        if (!isWaiting) {
            return undefined;
        }
        const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
        return () => {
            clearTimeout(timer);
            setIsSlow(false);
        };
    }, [isWaiting]);

    return (
        <Animated.View style={[styles.cover, {transform: [{translateY}]}]}>
            {isSlow ? (
                <ActivityIndicator accessible accessibilityLabel="Sending your vote" color={colors.primary} />
            ) : (
                <Animated.View style={{transform: [{rotate}]}}>
                    <Logo size={22} color="textMuted" />
                </Animated.View>
            )}
            <Text variant="captionStrong" color="textMuted" maxFontSizeMultiplier={maxFontScale} style={styles.label}>
                Mystery chef
            </Text>
        </Animated.View>
    );
}

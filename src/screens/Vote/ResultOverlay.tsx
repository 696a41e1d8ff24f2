import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {Animated, StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../components/accessibilitySettings';
import {Badge} from '../../components/Badge';
import {MediaGradient} from '../../components/MediaGradient';
import {Text} from '../../components/Text';
import {formatWinRate} from '../../entities/DishRecord';
import type {RevealedDish} from '../../entities/Matchup';
import {spacing} from '../../styles/metrics';
import {useCardLayout} from './useCardLayout';

interface Props {
    revealedDish: RevealedDish;
    isWinner: boolean;
    progress: Animated.Value;
}

const useStyles = makeStyles(({colors}) => ({
    overlay: {...StyleSheet.absoluteFill, justifyContent: 'flex-end', padding: spacing.md},
    loserTint: {...StyleSheet.absoluteFill, opacity: 0.35, backgroundColor: colors.background},
    badge: {position: 'absolute', top: spacing.sm + 2, left: spacing.sm + 2},
}));

/** The part of the result that is drawn over the photo. */
export function ResultOverlay({revealedDish, isWinner, progress}: Props): ReactElement {
    const styles = useStyles();
    const {titleVariant, maxFontScale} = useCardLayout();
    const isLargeText = useIsLargeText();
    const badgeScale = progress.interpolate({inputRange: [0, 0.8, 1], outputRange: [0.6, 1.1, 1]});

    return (
        <Animated.View style={[styles.overlay, {opacity: progress}]}>
            {isWinner ? (
                <Animated.View style={[styles.badge, {transform: [{scale: badgeScale}]}]}>
                    <Badge label="Winner" icon={isLargeText ? undefined : 'crown'} tone="accent" />
                </Animated.View>
            ) : (
                <View style={styles.loserTint} />
            )}
            <MediaGradient />
            <Text variant={titleVariant} color="onMedia" maxFontSizeMultiplier={maxFontScale}>
                {`${formatWinRate(revealedDish)} win rate`}
            </Text>
        </Animated.View>
    );
}

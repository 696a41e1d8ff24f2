import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {Skeleton, SkeletonBlock, SkeletonLines} from '../../components/Skeleton';
import {MATCHUP_SIDES} from '../../entities/Matchup';
import {radii, sizes, spacing} from '../../styles/metrics';
import {typography} from '../../styles/typography';
import {CARD_GAP, useCardLayout} from './useCardLayout';

const styles = StyleSheet.create({
    skeleton: {flexGrow: 1},
    cards: {flexGrow: 1, flexDirection: 'row', gap: CARD_GAP},
    card: {flex: 1},
    lines: {padding: spacing.md},
    footer: {alignItems: 'center'},
});

export function MatchupSkeleton(): ReactElement {
    const {textHeight, ownerHeight} = useCardLayout();

    return (
        <Skeleton style={styles.skeleton}>
            <SkeletonBlock width={150} height={typography.heading.lineHeight} />
            <View style={styles.cards}>
                {MATCHUP_SIDES.map(side => (
                    <Card key={side} isPadded={false} style={styles.card}>
                        <SkeletonBlock flex={1} borderRadius={0} />
                        <View style={[styles.lines, {height: textHeight + ownerHeight}]}>
                            <SkeletonLines />
                        </View>
                    </Card>
                ))}
            </View>
            <View style={styles.footer}>
                <SkeletonBlock width={150} height={sizes.button} borderRadius={radii.full} />
            </View>
        </Skeleton>
    );
}

import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../components/accessibilitySettings';
import {Avatar} from '../../components/Avatar';
import {DishThumbnail} from '../../components/DishThumbnail';
import {ListRow} from '../../components/ListRow';
import {RankMovement} from '../../components/RankMovement';
import {Text} from '../../components/Text';
import {formatRecord} from '../../entities/DishRecord';
import {MIN_WIDE_RANK} from '../../entities/Rank';
import {describeStanding, type Standing} from '../../entities/Standing';
import {spacing} from '../../styles/metrics';
import {formatNumber} from '../../utils/numbers';
import {ProvisionalMark} from './ProvisionalMark';
import {useStandingNavigation} from './useStandingNavigation';

interface Props {
    standing: Standing;
    /** The user's own standing, pinned below the list. */
    isPinned?: boolean;
}

const styles = StyleSheet.create({
    rank: {minWidth: spacing.xl, marginRight: -spacing.xs},

    rating: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});

export function StandingRow({standing, isPinned = false}: Props): ReactElement {
    const openStanding = useStandingNavigation();
    const {rank, rating, movement, isFinal, isProvisional, dish, chef} = standing;
    const isLargeText = useIsLargeText();
    const isRankWide = rank >= MIN_WIDE_RANK;
    const picture = dish ? <DishThumbnail media={dish.media} /> : <Avatar user={chef} />;
    const pinnedSubtitle = dish ? 'Your best dish' : 'Your chef rank';
    const subtitle = dish ? `${chef.displayName} · ${formatRecord(dish)}` : undefined;

    return (
        <ListRow
            title={dish?.title ?? chef.displayName}
            subtitle={isPinned ? pinnedSubtitle : subtitle}
            numberOfLines={1}
            label={`${isPinned ? `${pinnedSubtitle}: ` : ''}${describeStanding(standing)}`}
            leading={
                <>
                    <Text
                        variant={isRankWide ? 'subheading' : 'heading'}
                        maxFontSizeMultiplier={1.4}
                        color={isPinned ? 'primary' : 'textMuted'}
                        style={styles.rank}>
                        {formatNumber(rank)}
                    </Text>
                    {!isRankWide && !isLargeText && picture}
                </>
            }
            details={
                <>
                    <View style={styles.rating}>
                        {isProvisional && <ProvisionalMark />}
                        <Text variant="bodyStrong">{rating}</Text>
                    </View>
                    {!isFinal && <RankMovement movement={movement} />}
                </>
            }
            onPress={() => openStanding(standing)}
        />
    );
}

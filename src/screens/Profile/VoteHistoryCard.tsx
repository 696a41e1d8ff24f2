import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../components/accessibilitySettings';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {DishImage} from '../../components/DishImage';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {DishSummary} from '../../entities/Dish';
import type {VoteHistoryItem} from '../../entities/History';
import {useNavigation} from '../../navigation/useNavigation';
import {spacing} from '../../styles/metrics';
import {formatRelativeTime} from '../../utils/dates';
import {ReactionButton} from './ReactionButton';

interface Props {
    item: VoteHistoryItem;
}

const styles = StyleSheet.create({
    dishes: {flexDirection: 'row', gap: 2},
    stackedDishes: {gap: spacing.md},
    dish: {flex: 1},
    picture: {alignItems: 'flex-start', padding: spacing.sm, borderRadius: 0},
    texts: {paddingHorizontal: spacing.md, paddingTop: spacing.sm + 2},
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
    },
});

function VotedDish({dish, isWinner = false}: {dish: DishSummary; isWinner?: boolean}): ReactElement {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();

    return (
        <Touchable
            aria-label={`${dish.title} by ${dish.owner.displayName}${isWinner ? ', your pick' : ''}`}
            onPress={() => navigation.push('Dishes/DishDetail', {dishId: dish.id})}
            style={!isLargeText && styles.dish}>
            <DishImage media={dish.media} aspectRatio={1.55} style={styles.picture}>
                {isWinner && <Badge label="Your pick" icon="crown" tone="accent" />}
            </DishImage>
            <View style={styles.texts}>
                <Text variant="bodyStrong" numberOfLines={2}>
                    {dish.title}
                </Text>
                <Text variant="caption" color="textMuted" numberOfLines={1}>
                    {dish.owner.displayName}
                </Text>
            </View>
        </Touchable>
    );
}

export function VoteHistoryCard({item}: Props): ReactElement {
    const isLargeText = useIsLargeText();
    return (
        <Card isPadded={false}>
            <View style={isLargeText ? styles.stackedDishes : styles.dishes}>
                <VotedDish dish={item.winner} isWinner />
                <VotedDish dish={item.loser} />
            </View>
            <View style={styles.footer}>
                {/* The key stops a recycled list cell from showing another item's pending request. */}
                <ReactionButton key={item.matchupId} item={item} />
                <Text variant="caption" color="textMuted">
                    {formatRelativeTime(item.votedAt)}
                </Text>
            </View>
        </Card>
    );
}

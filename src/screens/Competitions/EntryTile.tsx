import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Badge, type BadgeProps} from '../../components/Badge';
import {DishTile, TILE_ASPECT_RATIO} from '../../components/DishTile';
import {Text} from '../../components/Text';
import {formatRecord} from '../../entities/DishRecord';
import {type Entry, getEntryTitle} from '../../entities/Entry';
import {formatRank} from '../../entities/Rank';
import {useNavigation} from '../../navigation/useNavigation';
import {radii, spacing} from '../../styles/metrics';
import {EntryPlaceholder} from './EntryPlaceholder';

const styles = StyleSheet.create({
    placeholder: {aspectRatio: TILE_ASPECT_RATIO, marginBottom: spacing.sm, borderRadius: radii.card},
    badge: {position: 'absolute', top: spacing.sm, left: spacing.sm},
});

function getRankBadge({rank, awardRank}: Entry): BadgeProps | undefined {
    if (rank === null) {
        return undefined;
    }
    return awardRank === null
        ? {label: formatRank(rank), tone: 'overlay'}
        : {label: formatRank(rank), tone: 'accent', icon: 'trophy'};
}

export function EntryTile({entry}: {entry: Entry}): ReactElement {
    const navigation = useNavigation();
    const {dish} = entry;
    const badge = getRankBadge(entry);
    const subtitle = `${entry.owner.displayName} · ${formatRecord(entry)}`;

    if (dish) {
        return (
            <DishTile
                dish={dish}
                badge={badge}
                subtitle={subtitle}
                onPress={() => navigation.push('Dishes/DishDetail', {dishId: dish.id})}
            />
        );
    }
    return (
        <View accessible role="group">
            <EntryPlaceholder entry={entry} style={styles.placeholder}>
                {badge && <Badge {...badge} style={styles.badge} />}
            </EntryPlaceholder>
            <Text variant="bodyStrong">{getEntryTitle(entry)}</Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
                {subtitle}
            </Text>
        </View>
    );
}

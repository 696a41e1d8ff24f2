import type {ReactElement} from 'react';

import {Podium, type PodiumEntry} from '../../components/Podium';
import {Text} from '../../components/Text';
import {type Entry, getEntryTitle} from '../../entities/Entry';
import {useNavigation} from '../../navigation/useNavigation';

export function CompetitionPodium({entries}: {entries: Entry[]}): ReactElement {
    const navigation = useNavigation();

    function toPodiumEntry(entry: Entry, rank: number): PodiumEntry {
        const {id, dish, owner} = entry;
        const title = getEntryTitle(entry);
        return {
            key: id,
            rank,
            title,
            label: `Podium, rank ${rank}, ${title} by ${owner.displayName}`,
            detail: (
                <Text variant="caption" color="textMuted" numberOfLines={1}>
                    {owner.displayName}
                </Text>
            ),
            ...(dish
                ? {media: dish.media, onPress: () => navigation.push('Dishes/DishDetail', {dishId: dish.id})}
                : {user: owner, onPress: () => navigation.push('Profile/PublicProfile', {userId: owner.id})}),
        };
    }

    return (
        <Podium
            entries={entries.flatMap(entry => (entry.awardRank === null ? [] : toPodiumEntry(entry, entry.awardRank)))}
        />
    );
}

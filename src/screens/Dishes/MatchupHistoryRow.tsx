import type {ReactElement} from 'react';

import {DishRow} from '../../components/DishRow';
import {Text} from '../../components/Text';
import {formatMatchupDay, type MatchupHistoryItem} from '../../entities/History';
import {formatRatingChange} from '../../entities/Matchup';
import {useNavigation} from '../../navigation/useNavigation';

export function MatchupHistoryRow({item}: {item: MatchupHistoryItem}): ReactElement {
    const navigation = useNavigation();
    const {opponent, isWin} = item;
    const result = isWin ? 'Won' : 'Lost';
    const day = formatMatchupDay(item.decidedOn);
    const ratingChange = formatRatingChange(item.ratingChange);

    return (
        <DishRow
            dish={opponent}
            subtitle={`${opponent.owner.displayName} · ${day}`}
            label={`${result} against ${opponent.title} by ${opponent.owner.displayName}, rating ${ratingChange}, ${day}`}
            details={
                <>
                    <Text variant="bodyStrong">{result}</Text>
                    <Text variant="captionStrong" color={isWin ? 'positive' : 'negative'}>
                        {ratingChange}
                    </Text>
                </>
            }
            onPress={() => navigation.push('Dishes/DishDetail', {dishId: opponent.id})}
        />
    );
}

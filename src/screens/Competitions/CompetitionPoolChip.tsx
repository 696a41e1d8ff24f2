import {DateTime} from 'luxon';
import type {ReactElement} from 'react';

import {Chip} from '../../components/Chip';
import {formatCountdown, formatEntryCount} from '../../entities/Competition';
import {useOverlays} from '../../navigation/useOverlays';
import {useRunningCompetitions} from '../../services/competitions/useCompetitions';
import {useVotePool} from '../../services/votes/useVotePool';
import {REGIONAL_POOL, WORLDWIDE_POOL} from '../../services/votes/VotePoolSelection';

export function CompetitionPoolChip(): ReactElement | null {
    const {showActionSheet} = useOverlays();
    const {pool, selectPool} = useVotePool();
    const {data: competitions = []} = useRunningCompetitions();
    const isSelected = pool.id !== WORLDWIDE_POOL.id && pool.id !== REGIONAL_POOL.id;
    if (competitions.length === 0 && !isSelected) {
        return null;
    }

    function showCompetitions(): void {
        showActionSheet({
            title: 'Judge a competition',
            actions: competitions.map(competition => ({
                title: competition.title,
                subtitle: `${formatEntryCount(competition.entryCount)} · ${formatCountdown(competition, DateTime.now())}`,
                icon: competition.id === pool.id ? 'check' : 'trophy',
                onPress: () => selectPool({id: competition.id, title: competition.title}),
            })),
        });
    }

    return (
        <Chip
            label={isSelected ? pool.title : 'Competition'}
            trailingIcon="chevron-down"
            isSelected={isSelected}
            isDisabled={competitions.length === 0}
            onPress={showCompetitions}
        />
    );
}

import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {CardSkeleton} from '../../components/Skeleton';
import type {Region} from '../../entities/Competition';
import {useNavigation} from '../../navigation/useNavigation';
import {useNearbyMatchups} from '../../services/rankings/useNearbyMatchups';
import {useVotePool} from '../../services/votes/useVotePool';
import {REGIONAL_POOL} from '../../services/votes/VotePoolSelection';
import {NearbyMatchupCard} from './NearbyMatchupCard';

export function NearbyMatchupList({region}: {region: Region}): ReactElement {
    const navigation = useNavigation();
    const {selectPool} = useVotePool();
    const query = useNearbyMatchups(region.id);

    function openRegionalPool(): void {
        selectPool(REGIONAL_POOL);
        navigation.selectTab('Vote');
    }

    return (
        <PagedList
            query={query}
            layout="cards"
            keyExtractor={matchup => matchup.id}
            renderItem={matchup => <NearbyMatchupCard matchup={matchup} />}
            skeleton={<CardSkeleton count={2} />}
            empty={
                <EmptyState
                    icon="swords"
                    title="No duels nearby yet"
                    message={`Decided matchups between dishes from ${region.name} show up here.`}
                    action={{title: 'Judge your region', onPress: openRegionalPool}}
                />
            }
        />
    );
}

import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {ScrollScreen} from '../../components/ScrollScreen';
import {createScreenOptions} from '../../navigation/options';
import {useIncomingLinks} from '../../navigation/useIncomingLinks';
import {useTabTopBar} from '../../navigation/useTabTopBar';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {nextMatchupQueryKey} from '../../services/votes/useNextMatchup';
import {useVotePool} from '../../services/votes/useVotePool';
import {REGIONAL_POOL} from '../../services/votes/VotePoolSelection';
import {LocationRequiredState} from './LocationRequiredState';
import {MatchupQueue} from './MatchupQueue';
import {PoolChips} from './PoolChips';
import {UpdateBanner} from './UpdateBanner';

export default function Vote(): ReactElement {
    const queryClient = useQueryClient();
    const {region} = useCurrentUser();
    const {pool} = useVotePool();
    const isLocationRequired = pool.id === REGIONAL_POOL.id && region === null;
    useTabTopBar();
    useIncomingLinks();

    return (
        <ScrollScreen
            offlineDetail="voting is paused"
            onRefresh={() => queryClient.invalidateQueries({queryKey: nextMatchupQueryKey})}>
            <UpdateBanner />
            <PoolChips />
            {isLocationRequired ? <LocationRequiredState /> : <MatchupQueue key={pool.id} poolId={pool.id} />}
        </ScrollScreen>
    );
}

Vote.options = createScreenOptions({title: 'Cloche', isTabRoot: true});

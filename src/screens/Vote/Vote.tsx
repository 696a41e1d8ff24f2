import type {ReactElement} from 'react';

import {ScrollScreen} from '../../components/ScrollScreen';
import {createScreenOptions} from '../../navigation/options';
import {useIncomingLinks} from '../../navigation/useIncomingLinks';
import {useTabTopBar} from '../../navigation/useTabTopBar';
import {queryKeys} from '../../services/query/queryKeys';
import {useReloadQueries} from '../../services/query/useReloadQueries';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {useVotePool} from '../../services/votes/useVotePool';
import {REGIONAL_POOL} from '../../services/votes/VotePoolSelection';
import {LocationRequiredState} from './LocationRequiredState';
import {MatchupQueue} from './MatchupQueue';
import {PoolChips} from './PoolChips';
import {UpdateBanner} from './UpdateBanner';

export default function Vote(): ReactElement {
    const reloadMatchup = useReloadQueries(queryKeys.nextMatchup);
    const {region} = useCurrentUser();
    const {pool} = useVotePool();
    const isLocationRequired = pool.id === REGIONAL_POOL.id && region === null;
    useTabTopBar();
    useIncomingLinks();

    return (
        <ScrollScreen offlineDetail="voting is paused" onRefresh={reloadMatchup}>
            <UpdateBanner />
            <PoolChips />
            {isLocationRequired ? <LocationRequiredState /> : <MatchupQueue key={pool.id} poolId={pool.id} />}
        </ScrollScreen>
    );
}

Vote.options = createScreenOptions({title: 'Cloche', isTabRoot: true});

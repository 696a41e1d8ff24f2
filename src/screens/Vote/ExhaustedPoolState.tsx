import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {useNavigation} from '../../navigation/useNavigation';
import {useCompetition} from '../../services/competitions/useCompetitions';
import {useVotePool} from '../../services/votes/useVotePool';
import {type VotePool, WORLDWIDE_POOL} from '../../services/votes/VotePoolSelection';

export const EXHAUSTED_POOL_TITLE = "You've judged everything for now";

/** For the pool of a region or a competition. */
export function ExhaustedPoolState(): ReactElement {
    const {selectPool} = useVotePool();
    return (
        <EmptyState
            title={EXHAUSTED_POOL_TITLE}
            message="There's no new pair here yet. See what the rest of the world is cooking."
            action={{title: 'Judge worldwide', icon: 'globe', onPress: () => selectPool(WORLDWIDE_POOL)}}
        />
    );
}

/** The pool stays selected when its competition closes. */
export function ExhaustedCompetitionState({pool}: {pool: VotePool}): ReactElement {
    const navigation = useNavigation();
    const competition = useCompetition(pool.id).data;
    if (competition?.state !== 'closed') {
        return <ExhaustedPoolState />;
    }

    return (
        <EmptyState
            icon="trophy"
            title="Voting has ended"
            message={`The results of ${pool.title} are in.`}
            action={{
                title: 'See the results',
                onPress: () => navigation.push('Competitions/CompetitionDetail', {competitionId: pool.id}),
            }}
        />
    );
}

import {type ReactElement, useState} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {QueryFallback} from '../../components/QueryFallback';
import {hasErrorCode} from '../../entities/ApiError';
import {getErrorMessage} from '../../entities/ErrorMessage';
import type {NextMatchup} from '../../entities/Matchup';
import {useNextMatchup} from '../../services/votes/useNextMatchup';
import {MatchupSkeleton} from './MatchupSkeleton';
import {MatchupView} from './MatchupView';
import {NoMatchupState} from './NoMatchupState';

interface Props {
    poolId: string;
}

/** Presents the matchups of one pool, one after another. */
export function MatchupQueue({poolId}: Props): ReactElement {
    const query = useNextMatchup(poolId);
    // The pair being answered stays on screen while the query already loads the next one.
    const [pinnedResponse, setPinnedResponse] = useState<NextMatchup | null>(null);

    if (pinnedResponse === null && hasErrorCode(query.error, 'account_suspended')) {
        return (
            <EmptyState icon="shield-alert" title="You can't vote right now" message={getErrorMessage(query.error)} />
        );
    }

    const response = pinnedResponse ?? query.data;
    if (response === undefined) {
        return <QueryFallback query={query} skeleton={<MatchupSkeleton />} />;
    }

    if (response.matchup === null) {
        return <NoMatchupState dailyLimit={response.dailyLimit} />;
    }

    return (
        <MatchupView
            key={response.matchup.id}
            matchup={response.matchup}
            answeredCount={response.dailyLimit.answeredCount}
            revealCaption="Next pair coming up"
            onSubmit={() => setPinnedResponse(response)}
            onFinish={() => setPinnedResponse(null)}
        />
    );
}

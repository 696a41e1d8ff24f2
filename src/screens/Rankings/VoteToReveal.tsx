import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {QueryFallback} from '../../components/QueryFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {hasErrorCode} from '../../entities/ApiError';
import {getErrorMessage} from '../../entities/ErrorMessage';
import {isVoteRefused} from '../../entities/Matchup';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {useChosenMatchup} from '../../services/rankings/useNearbyMatchups';
import {MatchupSkeleton} from '../Vote/MatchupSkeleton';
import {MatchupView} from '../Vote/MatchupView';
import {NoMatchupState} from '../Vote/NoMatchupState';

export default function VoteToReveal({nearbyMatchupId}: ScreenProps<'Rankings/VoteToReveal'>): ReactElement {
    const navigation = useNavigation();
    const query = useChosenMatchup(nearbyMatchupId);

    function renderContent(): ReactElement {
        if (query.data?.matchup) {
            const {matchup, dailyLimit} = query.data;
            return (
                <MatchupView
                    key={matchup.id}
                    matchup={matchup}
                    answeredCount={dailyLimit.answeredCount}
                    revealCaption="Back to nearby matchups"
                    onFinish={navigation.dismissModal}
                />
            );
        }
        if (query.data) {
            return <NoMatchupState dailyLimit={query.data.dailyLimit} />;
        }
        if (isVoteRefused(query.error)) {
            const isSuspended = hasErrorCode(query.error, 'account_suspended');
            return (
                <EmptyState
                    title="You can't vote on this pair"
                    message={
                        isSuspended ? getErrorMessage(query.error) : 'It has left the table since the list loaded.'
                    }
                    action={{title: 'Back to the list', variant: 'secondary', onPress: navigation.dismissModal}}
                />
            );
        }
        return <QueryFallback query={query} skeleton={<MatchupSkeleton />} />;
    }

    return <ScrollScreen offlineDetail="voting is paused">{renderContent()}</ScrollScreen>;
}

VoteToReveal.options = createScreenOptions({title: 'Vote to reveal'});

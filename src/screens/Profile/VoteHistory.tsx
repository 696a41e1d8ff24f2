import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import {createScreenOptions} from '../../navigation/options';
import {useVoteHistory} from '../../services/history/useHistory';
import {useVoteTabAction} from './useVoteTabAction';
import {VoteHistoryCard} from './VoteHistoryCard';

export default function VoteHistory(): ReactElement {
    const query = useVoteHistory();
    const voteTabAction = useVoteTabAction();

    const empty = (
        <EmptyState
            icon="history"
            title="No votes yet"
            message="Every duel you decide is kept here, with both chefs revealed."
            action={voteTabAction}
        />
    );

    return (
        <Screen>
            <PagedList
                query={query}
                layout="cards"
                keyExtractor={item => item.matchupId}
                renderItem={item => <VoteHistoryCard key={item.matchupId} item={item} />}
                skeleton={<CardSkeleton count={3} />}
                empty={empty}
            />
        </Screen>
    );
}

VoteHistory.options = createScreenOptions({title: 'Judging history'});

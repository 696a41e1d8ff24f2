import type {ReactElement} from 'react';

import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {describeEntryRank, type EntryWithCompetition} from '../../entities/Entry';
import {useNavigation} from '../../navigation/useNavigation';
import {useDishEntries} from '../../services/competitions/useEntries';
import {useAccount} from '../../services/ServicesContext';
import {WithdrawButton} from './WithdrawButton';

export function DishEntryList({dishId}: {dishId: string}): ReactElement | null {
    const navigation = useNavigation();
    const {userId} = useAccount();
    const query = useDishEntries(dishId);
    if (!query.data) {
        return query.isError ? (
            <Notice
                message="We couldn't load this dish's competitions."
                action={{title: 'Retry', onPress: query.refetch}}
            />
        ) : null;
    }

    function renderEntry(entry: EntryWithCompetition): ReactElement {
        const {id: competitionId, title, state, entryCount} = entry.competition;
        const canWithdraw = entry.owner.id === userId && entry.status !== 'disqualified' && state !== 'closed';
        return (
            <ListRow
                key={entry.id}
                icon="trophy"
                title={title}
                subtitle={describeEntryRank(entry, entryCount)}
                hasChevron={!canWithdraw}
                action={canWithdraw && <WithdrawButton entry={entry} />}
                onPress={() => navigation.push('Competitions/CompetitionDetail', {competitionId})}
            />
        );
    }

    return query.data.entries.length > 0 ? <RowGroup>{query.data.entries.map(renderEntry)}</RowGroup> : null;
}

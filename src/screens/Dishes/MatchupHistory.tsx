import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {RowsSkeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useMatchupHistory} from '../../services/history/useHistory';
import {MatchupHistoryRow} from './MatchupHistoryRow';

export default function MatchupHistory({dishId}: ScreenProps<'Dishes/MatchupHistory'>): ReactElement {
    const query = useMatchupHistory(dishId);

    return (
        <Screen>
            <PagedList
                query={query}
                keyExtractor={item => item.matchupId}
                renderItem={item => <MatchupHistoryRow item={item} />}
                header={
                    <Text variant="caption" color="textMuted">
                        Private to you. Judges are never named.
                    </Text>
                }
                skeleton={<RowsSkeleton />}
                empty={<EmptyState icon="swords" title="No duels yet" message="Results appear here as judges vote." />}
            />
        </Screen>
    );
}

MatchupHistory.options = createScreenOptions({title: 'Duels'});

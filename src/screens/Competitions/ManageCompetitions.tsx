import type {ReactElement} from 'react';

import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {RowsSkeleton} from '../../components/Skeleton';
import {type Competition, formatScope, isRunning, STATE_LABELS} from '../../entities/Competition';
import {createScreenOptions} from '../../navigation/options';
import {useNavigation} from '../../navigation/useNavigation';
import {useCompetitions} from '../../services/competitions/useCompetitions';
import {formatDate} from '../../utils/dates';
import {useAdminActions} from './useAdminActions';

export default function ManageCompetitions(): ReactElement {
    const navigation = useNavigation();
    const showAdminActions = useAdminActions();
    const query = useCompetitions('all');

    function renderCompetition(competition: Competition): ReactElement {
        const {title, state, opensAt, votingEndsAt} = competition;
        return (
            <ListRow
                title={title}
                subtitle={`${formatDate(opensAt)} to ${formatDate(votingEndsAt)} · ${formatScope(competition)}`}
                details={<Badge label={STATE_LABELS[state]} tone={isRunning(competition) ? 'accent' : 'neutral'} />}
                onPress={() => showAdminActions(competition)}
            />
        );
    }

    return (
        <Screen offlineDetail="reconnect to make changes">
            <PagedList
                query={query}
                keyExtractor={competition => competition.id}
                renderItem={renderCompetition}
                header={
                    <Button
                        title="New competition"
                        icon="plus"
                        onPress={() => navigation.showModal('Competitions/CompetitionEditor')}
                    />
                }
                skeleton={<RowsSkeleton />}
                empty={
                    <EmptyState
                        icon="trophy"
                        title="No competitions yet"
                        message="Pick a theme and a week, and create the first one."
                    />
                }
            />
        </Screen>
    );
}

ManageCompetitions.options = createScreenOptions({title: 'Competition editor'});

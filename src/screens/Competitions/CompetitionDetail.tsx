import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {barIcons} from '../../../assets/icons';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScrollScreen} from '../../components/ScrollScreen';
import {GridSkeleton, RowsSkeleton} from '../../components/Skeleton';
import {hasErrorCode} from '../../entities/ApiError';
import type {Competition} from '../../entities/Competition';
import type {EntrySort} from '../../entities/Entry';
import {getEffectiveRole} from '../../entities/User';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {UnavailableState} from '../../navigation/UnavailableState';
import {useTopBar} from '../../navigation/useTopBar';
import {useCompetition} from '../../services/competitions/useCompetitions';
import {useEntries} from '../../services/competitions/useEntries';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {CompetitionOverview} from './CompetitionOverview';
import {EntryTile} from './EntryTile';
import {useAdminActions} from './useAdminActions';

const SORT_OPTIONS: {value: EntrySort; label: string}[] = [
    {value: 'rank', label: 'Rank'},
    {value: 'newest', label: 'Newest'},
    {value: 'votes', label: 'Most votes'},
];

const EMPTY_MESSAGES: Record<Competition['state'], string> = {
    upcoming: 'Plan your dish now, and post it once the competition opens.',
    open: 'The table is empty. Yours could be the first dish on it.',
    voting: 'Entries have closed, and there is nothing to judge.',
    closed: 'This one ended with an empty table.',
};

export default function CompetitionDetail({
    competitionId,
}: ScreenProps<'Competitions/CompetitionDetail'>): ReactElement {
    const role = getEffectiveRole(useCurrentUser());
    const showAdminActions = useAdminActions();
    const [sort, setSort] = useState<EntrySort>('rank');
    const query = useCompetition(competitionId);
    const entriesQuery = useEntries(competitionId, sort);
    const competition = query.data;
    useTopBar({
        buttons:
            competition && role === 'admin'
                ? [
                      {
                          id: 'manage',
                          label: 'Manage competition',
                          icon: barIcons.ellipsis,
                          onPress: () => showAdminActions(competition),
                      },
                  ]
                : [],
    });

    if (!competition) {
        const skeleton = (
            <>
                <RowsSkeleton count={3} />
                <GridSkeleton />
            </>
        );
        return (
            <ScrollScreen>
                {hasErrorCode(query.error, 'competition_unavailable') ? (
                    <UnavailableState
                        icon="calendar-x"
                        title="This competition was canceled"
                        message="It was called off before it opened."
                    />
                ) : (
                    <QueryFallback query={query} skeleton={skeleton} />
                )}
            </ScrollScreen>
        );
    }

    const sortChips = (
        <View role="radiogroup" aria-label="Sort entries">
            <ChipRow>
                {SORT_OPTIONS.map(({value, label}) => (
                    <Chip key={value} label={label} isSelected={value === sort} onPress={() => setSort(value)} />
                ))}
            </ChipRow>
        </View>
    );

    return (
        <Screen>
            <PagedList
                query={entriesQuery}
                layout="grid"
                keyExtractor={entry => entry.id}
                renderItem={entry => <EntryTile entry={entry} />}
                header={
                    <>
                        <CompetitionOverview competition={competition} />
                        {competition.entryCount > 0 && sortChips}
                    </>
                }
                skeleton={<GridSkeleton />}
                empty={<EmptyState isCompact title="No entries" message={EMPTY_MESSAGES[competition.state]} />}
                onRefresh={query.refetch}
            />
        </Screen>
    );
}

CompetitionDetail.options = createScreenOptions();

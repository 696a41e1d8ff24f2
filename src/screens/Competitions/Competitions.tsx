import {type ReactElement, useState} from 'react';

import {EmptyState, type EmptyStateProps} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {CardSkeleton} from '../../components/Skeleton';
import {createScreenOptions} from '../../navigation/options';
import {useNavigation} from '../../navigation/useNavigation';
import {useTabTopBar} from '../../navigation/useTabTopBar';
import {useCompetitions} from '../../services/competitions/useCompetitions';
import {useOwnEntries} from '../../services/competitions/useEntries';
import {CompetitionCard} from './CompetitionCard';
import {OwnEntries} from './OwnEntries';

const SEGMENTS = [
    {value: 'open', label: 'Open'},
    {value: 'voting', label: 'Voting'},
    {value: 'closed', label: 'Closed'},
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];

const EMPTY_STATES: Record<Segment, EmptyStateProps> = {
    open: {
        title: 'No open competition',
        message: 'The next theme will appear here. Until then, there are dishes to judge.',
    },
    voting: {
        title: 'No final round yet',
        message: 'A competition moves here for its last 48 hours, when entries have closed.',
    },
    closed: {title: 'No winners yet', message: 'Finished competitions and their podiums are kept here.'},
};

export default function Competitions(): ReactElement {
    const navigation = useNavigation();
    const [segment, setSegment] = useState<Segment>('open');
    const query = useCompetitions(segment);
    const ownEntriesQuery = useOwnEntries();
    useTabTopBar();

    const emptyAction =
        segment === 'open'
            ? {title: 'Start judging', onPress: () => navigation.selectTab('Vote')}
            : {title: 'See open competitions', onPress: () => setSegment('open')};

    return (
        <Screen>
            <PagedList
                query={query}
                layout="cards"
                keyExtractor={competition => competition.id}
                renderItem={competition => <CompetitionCard competition={competition} />}
                header={
                    <>
                        <OwnEntries query={ownEntriesQuery} />
                        <SegmentedControl options={SEGMENTS} value={segment} onChange={setSegment} />
                    </>
                }
                skeleton={<CardSkeleton count={2} />}
                empty={<EmptyState icon="trophy" {...EMPTY_STATES[segment]} action={emptyAction} />}
                onRefresh={ownEntriesQuery.refetch}
            />
        </Screen>
    );
}

Competitions.options = createScreenOptions({title: 'Competitions', isTabRoot: true});

import type {ReactElement} from 'react';

import {Card} from '../../components/Card';
import {Grid} from '../../components/Grid';
import {RowGroup} from '../../components/RowGroup';
import {SectionFallback} from '../../components/SectionFallback';
import {SectionHeader} from '../../components/SectionHeader';
import {GridSkeleton, RowsSkeleton} from '../../components/Skeleton';
import {type DiscoverSource, getDiscoverResultId} from '../../entities/DiscoverResult';
import {useNavigation} from '../../navigation/useNavigation';
import {useDiscoverResults} from '../../services/discover/useDiscoverResults';
import {DiscoverResultView} from './DiscoverResultView';
import {NoResultsState} from './NoResultsState';

interface Props {
    title: string;
    source: DiscoverSource;
}

const PRESENTATIONS = {
    chef: {Container: RowGroup, Skeleton: RowsSkeleton, visibleCount: 3},
    dish: {Container: Grid, Skeleton: GridSkeleton, visibleCount: 4},
};

/** The first few results of `source`, with a link to the rest. */
export function DiscoverSection({title, source}: Props): ReactElement {
    const navigation = useNavigation();
    const query = useDiscoverResults(source);
    const {Container, Skeleton, visibleCount} = PRESENTATIONS[source.subject];
    const results = query.data;
    const hasMore = (results?.length ?? 0) > visibleCount;
    const seeAllAction = {
        title: 'See all',
        label: `See all: ${title}`,
        onPress: () => navigation.push('Discover/AllResults', {title, source}),
    };

    function renderResults(): ReactElement {
        if (results === undefined) {
            return <SectionFallback query={query} skeleton={<Skeleton count={visibleCount} />} />;
        }
        if (results.length === 0) {
            return (
                <Card>
                    <NoResultsState source={source} isCompact />
                </Card>
            );
        }
        return (
            <Container>
                {results.slice(0, visibleCount).map(result => (
                    <DiscoverResultView key={getDiscoverResultId(result)} result={result} />
                ))}
            </Container>
        );
    }

    return (
        <>
            <SectionHeader title={title} action={hasMore ? seeAllAction : undefined} />
            {renderResults()}
        </>
    );
}

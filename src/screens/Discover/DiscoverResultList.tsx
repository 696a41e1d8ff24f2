import type {ReactElement} from 'react';

import {PagedList} from '../../components/PagedList';
import {GridSkeleton, RowsSkeleton} from '../../components/Skeleton';
import {type DiscoverSource, getDiscoverResultId} from '../../entities/DiscoverResult';
import {useDiscoverResults} from '../../services/discover/useDiscoverResults';
import {DiscoverResultView} from './DiscoverResultView';
import {NoResultsState} from './NoResultsState';

interface Props {
    source: DiscoverSource;
}

export function DiscoverResultList({source}: Props): ReactElement {
    const query = useDiscoverResults(source);
    const isGrid = source.subject === 'dish';

    return (
        <PagedList
            key={source.subject}
            query={query}
            layout={isGrid ? 'grid' : 'grouped'}
            keyExtractor={getDiscoverResultId}
            renderItem={result => <DiscoverResultView result={result} />}
            skeleton={isGrid ? <GridSkeleton /> : <RowsSkeleton />}
            empty={<NoResultsState source={source} />}
        />
    );
}

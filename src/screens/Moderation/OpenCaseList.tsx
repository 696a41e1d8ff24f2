import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {CardSkeleton} from '../../components/Skeleton';
import {useOpenCases} from '../../services/moderation/useModeration';
import {queryKeys} from '../../services/query/queryKeys';
import {useReloadQueries} from '../../services/query/useReloadQueries';
import {CaseCard} from './CaseCard';

export function OpenCaseList(): ReactElement {
    const query = useOpenCases();
    const reloadModeration = useReloadQueries(queryKeys.moderation);

    return (
        <PagedList
            query={query}
            layout="cards"
            keyExtractor={({id}) => id}
            renderItem={openCase => <CaseCard key={openCase.id} openCase={openCase} />}
            skeleton={<CardSkeleton count={2} />}
            empty={
                <EmptyState
                    icon="shield-check"
                    title="All clear"
                    message="Nothing is waiting for review. New reports appear here."
                    action={{title: 'Check again', variant: 'secondary', onPress: reloadModeration}}
                />
            }
            onRefresh={reloadModeration}
        />
    );
}

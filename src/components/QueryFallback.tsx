import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useIsOffline} from '../platform/useIsOffline';
import {EmptyState} from './EmptyState';
import {ErrorState} from './ErrorState';

export interface QueryFallbackProps {
    query: Pick<UseQueryResult<unknown, unknown>, 'error' | 'isError' | 'isFetching'> & {
        refetch: () => Promise<unknown>;
    };
    skeleton: ReactNode;
    isCompact?: boolean;
}

/** What a query without data shows: offline, error or loading. */
export function QueryFallback({query, skeleton, isCompact}: QueryFallbackProps): ReactElement {
    const isOffline = useIsOffline();

    if (isOffline) {
        return (
            <EmptyState
                icon="wifi-off"
                title="No connection"
                message="This will load as soon as you're back online."
                isCompact={isCompact}
            />
        );
    }

    if (query.isError && !query.isFetching) {
        return <ErrorState error={query.error} onRetry={() => query.refetch()} isCompact={isCompact} />;
    }

    return <>{skeleton}</>;
}

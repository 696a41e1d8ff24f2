import type {ReactElement} from 'react';

import {getErrorMessage} from '../entities/ErrorMessage';
import {useIsOffline} from '../platform/useIsOffline';
import {Notice} from './Notice';
import type {QueryFallbackProps} from './QueryFallback';

/** A one-line `QueryFallback`, for a screen on which several sections can lack data at once. */
export function SectionFallback({query, skeleton}: Omit<QueryFallbackProps, 'isCompact'>): ReactElement {
    const isOffline = useIsOffline();

    if (isOffline) {
        return <Notice icon="wifi-off" message="This will load when you're back online." />;
    }
    if (query.isError && !query.isFetching) {
        return (
            <Notice
                tone="error"
                message={getErrorMessage(query.error)}
                action={{title: 'Retry', onPress: query.refetch}}
            />
        );
    }
    return <>{skeleton}</>;
}

import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {Notice} from '../../components/Notice';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import type {PublicProfile} from '../../entities/PublicProfile';
import {useIsOffline} from '../../platform/useIsOffline';
import {radii} from '../../styles/metrics';
import {ChefStats} from './ChefStats';

const STATS_HEIGHT = 77;

/** For the Profile tab, which stays usable without these figures. */
export function ChefStatsSection({query}: {query: UseQueryResult<PublicProfile>}): ReactElement | null {
    const isOffline = useIsOffline();

    if (query.data) {
        return <ChefStats profile={query.data} />;
    }
    if (isOffline) {
        return null;
    }
    if (query.isError) {
        return (
            <Notice
                tone="error"
                message="Your chef rating didn't load."
                action={{title: 'Retry', onPress: () => query.refetch()}}
            />
        );
    }
    return (
        <Skeleton>
            <SkeletonBlock height={STATS_HEIGHT} borderRadius={radii.card} />
        </Skeleton>
    );
}

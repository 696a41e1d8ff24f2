import type {ReactElement} from 'react';

import {EmptyState, type EmptyStateProps} from '../../components/EmptyState';
import {type DiscoverSource, DISTANCES_KM} from '../../entities/DiscoverResult';

interface Props {
    source: DiscoverSource;
    isCompact?: boolean;
}

function getEmptyState(source: DiscoverSource): EmptyStateProps {
    const subjects = source.subject === 'chef' ? 'chefs' : 'dishes';
    switch (source.type) {
        case 'nearby':
            return {
                icon: source.subject === 'chef' ? 'map-pin' : undefined,
                title: `No ${subjects} within ${source.km} km yet`,
                message: DISTANCES_KM.some(km => km > source.km)
                    ? 'Try a wider distance.'
                    : "You're early. Search by name to find cooks anywhere.",
            };
        case 'search':
            return {
                icon: 'search',
                title: `No ${subjects} found`,
                message: `Nothing matches “${source.text}”. Check the spelling, or try fewer words.`,
            };
        case 'following':
            return {
                icon: 'user-plus',
                title: 'Nothing new yet',
                message: 'Follow chefs, and their latest dishes appear here.',
            };
    }
}

export function NoResultsState({source, isCompact}: Props): ReactElement {
    return <EmptyState {...getEmptyState(source)} isCompact={isCompact} />;
}

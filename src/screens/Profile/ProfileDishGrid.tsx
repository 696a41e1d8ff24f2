import type {PropsWithChildren, ReactElement} from 'react';

import {DishTile} from '../../components/DishTile';
import {EmptyState, type EmptyStateProps} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {GridSkeleton} from '../../components/Skeleton';
import type {DishSummary} from '../../entities/Dish';
import {formatRecord, formatWinRate} from '../../entities/DishRecord';
import {useNavigation} from '../../navigation/useNavigation';
import {useProfileDishes} from '../../services/profiles/useProfile';
import {useRefetchActiveQueries} from '../../services/query/useRefetchActiveQueries';

interface Props {
    userId: string;
    emptyState: EmptyStateProps;
}

function describeRecord(dish: DishSummary): string {
    return dish.wins + dish.losses === 0 ? 'No votes yet' : `${formatRecord(dish)} · ${formatWinRate(dish)}`;
}

/** The scrolling body of a profile: its sections, given as children, and then the user's dishes. */
export function ProfileDishGrid({userId, emptyState, children}: PropsWithChildren<Props>): ReactElement {
    const navigation = useNavigation();
    const refetchActiveQueries = useRefetchActiveQueries();
    const query = useProfileDishes(userId);

    return (
        <PagedList
            query={query}
            layout="grid"
            header={children}
            keyExtractor={dish => dish.id}
            renderItem={dish => (
                <DishTile
                    dish={dish}
                    subtitle={describeRecord(dish)}
                    badge={dish.status === 'hidden' ? {label: 'Hidden', icon: 'eye-off'} : {label: String(dish.rating)}}
                    onPress={() => navigation.push('Dishes/DishDetail', {dishId: dish.id})}
                />
            )}
            skeleton={<GridSkeleton />}
            empty={<EmptyState isCompact {...emptyState} />}
            onRefresh={refetchActiveQueries}
        />
    );
}

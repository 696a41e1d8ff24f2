import type {ReactElement} from 'react';

import {DishTile} from '../../components/DishTile';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {GridSkeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import type {Dish} from '../../entities/Dish';
import {createScreenOptions} from '../../navigation/options';
import {useNavigation} from '../../navigation/useNavigation';
import {useBookmarkedDishes} from '../../services/bookmarks/useBookmarks';
import {useVoteTabAction} from './useVoteTabAction';

function BookmarkTile({dish}: {dish: Dish}): ReactElement {
    const navigation = useNavigation();

    return (
        <DishTile
            dish={dish}
            subtitle={dish.owner.displayName}
            badge={dish.recipe ? {label: 'Recipe', icon: 'notebook-text'} : undefined}
            onPress={() => navigation.push('Dishes/DishDetail', {dishId: dish.id})}
        />
    );
}

export default function Bookmarks(): ReactElement {
    const query = useBookmarkedDishes();
    const voteTabAction = useVoteTabAction();

    const header = Boolean(query.data?.length) && (
        <Text variant="caption" color="textMuted">
            Private to you, and available offline.
        </Text>
    );
    const empty = (
        <EmptyState
            icon="bookmark"
            title="Nothing saved yet"
            message="Tap the bookmark when the lids come off, or on any dish, to keep it here."
            action={voteTabAction}
        />
    );

    return (
        <Screen>
            <PagedList
                query={query}
                layout="grid"
                keyExtractor={dish => dish.id}
                renderItem={dish => <BookmarkTile dish={dish} />}
                header={header}
                skeleton={<GridSkeleton count={6} />}
                empty={empty}
            />
        </Screen>
    );
}

Bookmarks.options = createScreenOptions({title: 'Want to cook'});

import type {ReactElement} from 'react';

import {Avatar} from '../../components/Avatar';
import {DishTile} from '../../components/DishTile';
import {ListRow} from '../../components/ListRow';
import type {DiscoverResult} from '../../entities/DiscoverResult';
import {useNavigation} from '../../navigation/useNavigation';
import {FollowButton} from '../Profile/FollowButton';
import {TileOwner} from './TileOwner';

interface Props {
    result: DiscoverResult;
}

/** A tile for a dish, and a row for a chef. */
export function DiscoverResultView({result}: Props): ReactElement {
    const navigation = useNavigation();
    const {chef, chefRating, dish, isFollowing, regionName, withinKm} = result;

    if (dish) {
        return (
            <DishTile
                dish={dish}
                badge={withinKm === null ? undefined : {label: `< ${withinKm} km`}}
                footer={<TileOwner owner={chef} isFollowing={isFollowing} />}
                onPress={() => navigation.push('Dishes/DishDetail', {dishId: dish.id})}
            />
        );
    }

    const location = withinKm === null ? regionName : `Within ${withinKm} km`;
    return (
        <ListRow
            title={chef.displayName}
            subtitle={[location, chefRating ?? 'Unranked'].filter(Boolean).join(' · ')}
            leading={<Avatar user={chef} />}
            action={<FollowButton user={chef} isFollowing={isFollowing} />}
            onPress={() => navigation.push('Profile/PublicProfile', {userId: chef.id})}
        />
    );
}

import type {ReactElement} from 'react';

import {Avatar} from '../../components/Avatar';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {RowsSkeleton} from '../../components/Skeleton';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useFollowList} from '../../services/profiles/useProfile';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {FollowButton} from './FollowButton';

const TEXTS = {
    followers: {
        title: 'Followers',
        emptyTitle: 'No followers yet',
        emptyMessage: 'A good dish or two will change that.',
        actionTitle: 'Post a dish',
    },
    following: {
        title: 'Following',
        emptyTitle: 'Not following anyone yet',
        emptyMessage: 'The rankings are full of chefs worth following.',
        actionTitle: 'See the rankings',
    },
};

export default function FollowList({userId, direction}: ScreenProps<'Profile/FollowList'>): ReactElement {
    const navigation = useNavigation();
    const query = useFollowList(userId, direction);
    const {title, emptyTitle, emptyMessage, actionTitle} = TEXTS[direction];
    const isOwnList = useCurrentUser().id === userId;
    useTopBar({title});

    function openNextStep(): void {
        if (direction === 'followers') {
            navigation.showModal('Dishes/PostDish');
        } else {
            navigation.selectTab('Rankings');
        }
    }

    return (
        <Screen>
            <PagedList
                query={query}
                keyExtractor={({user}) => user.id}
                renderItem={({user, isFollowing}) => (
                    <ListRow
                        title={user.displayName}
                        numberOfLines={1}
                        leading={<Avatar user={user} />}
                        action={<FollowButton user={user} isFollowing={isFollowing} />}
                        onPress={() => navigation.push('Profile/PublicProfile', {userId: user.id})}
                    />
                )}
                skeleton={<RowsSkeleton />}
                empty={
                    <EmptyState
                        icon="users"
                        title={emptyTitle}
                        message={emptyMessage}
                        action={isOwnList ? {title: actionTitle, onPress: openNextStep} : undefined}
                    />
                }
            />
        </Screen>
    );
}

FollowList.options = createScreenOptions();

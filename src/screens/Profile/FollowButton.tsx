import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import type {UserSummary} from '../../entities/User';
import {useIsOffline} from '../../platform/useIsOffline';
import {useAccount} from '../../services/ServicesContext';
import {useFollowAction} from './useFollowAction';

interface Props {
    user: UserSummary;
    /** The value from the server. */
    isFollowing: boolean;
    variant?: 'row' | 'prominent';
}

/** Renders nothing for the signed-in user. */
export function FollowButton({user, isFollowing, variant = 'row'}: Props): ReactElement | null {
    const {userId} = useAccount();
    const isOffline = useIsOffline();
    const follow = useFollowAction(user.id, isFollowing);

    if (user.id === userId) {
        return null;
    }
    const title = follow.isFollowing ? 'Following' : 'Follow';
    const followVariant = variant === 'row' ? 'tonal' : 'primary';

    return (
        <Button
            title={title}
            label={`${title} ${user.displayName}`}
            variant={follow.isFollowing ? 'secondary' : followVariant}
            isCompact={variant === 'row'}
            isDisabled={isOffline}
            onPress={follow.toggleFollow}
        />
    );
}

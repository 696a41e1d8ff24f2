import {barIcons} from '../../../assets/icons';
import type {SheetAction} from '../../components/ActionSheet';
import type {PublicProfile} from '../../entities/PublicProfile';
import {useOverlays} from '../../navigation/useOverlays';
import {useTopBar} from '../../navigation/useTopBar';
import {useIsOffline} from '../../platform/useIsOffline';
import {useAccount} from '../../services/ServicesContext';
import {useSafetyActions} from '../Moderation/useSafetyActions';
import {useFollowAction} from './useFollowAction';

/** The menu of another user's profile. `profile` is undefined until it has loaded. */
export function useProfileTopBar(userId: string, profile: PublicProfile | undefined): void {
    const {showActionSheet} = useOverlays();
    const {userId: currentUserId} = useAccount();
    const {createUserActions} = useSafetyActions();
    const isOffline = useIsOffline();
    const {isFollowing, toggleFollow} = useFollowAction(userId, profile?.isFollowing ?? false);

    function showMenu(user: PublicProfile): void {
        const actions: SheetAction[] = [
            {
                title: isFollowing ? 'Unfollow' : 'Follow',
                icon: isFollowing ? 'user-minus' : 'user-plus',
                onPress: toggleFollow,
            },
            ...createUserActions(user),
        ];
        showActionSheet({title: user.displayName, actions});
    }

    const moreButton = {id: 'more', label: 'More actions', icon: barIcons.ellipsis, isDisabled: isOffline};
    useTopBar({
        buttons: profile && userId !== currentUserId ? [{...moreButton, onPress: () => showMenu(profile)}] : [],
    });
}

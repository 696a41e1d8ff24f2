import {barIcons} from '../../../assets/icons';
import type {UserSummary} from '../../entities/User';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import type {TopBarButton} from '../../navigation/useTopBar';
import {useSafetyActions} from '../Moderation/useSafetyActions';

/** The top bar button that opens the actions on the thread's peer. */
export function useThreadMenu(peer: UserSummary): TopBarButton {
    const navigation = useNavigation();
    const {showActionSheet} = useOverlays();
    const {createUserActions} = useSafetyActions();

    function showMenu(): void {
        showActionSheet({
            title: peer.displayName,
            actions: [
                {
                    title: 'View profile',
                    icon: 'chef-hat',
                    onPress: () => navigation.push('Profile/PublicProfile', {userId: peer.id}),
                },
                ...createUserActions(peer),
            ],
        });
    }

    return {id: 'threadMenu', label: 'More', icon: barIcons.ellipsis, onPress: showMenu};
}

import {barIcons} from '../../assets/icons';
import {useHasUnreadThreads} from '../services/messages/useThreads';
import {useHasUnreadNotifications} from '../services/notifications/useNotifications';
import {useNavigation} from './useNavigation';
import type {TopBarButton} from './useTopBar';

/** The Notifications and Messages buttons, each with a dot while something is unread. */
export function useInboxButtons(): TopBarButton[] {
    const navigation = useNavigation();
    const hasUnreadNotifications = useHasUnreadNotifications();
    const hasUnreadThreads = useHasUnreadThreads();

    return [
        {
            id: 'notifications',
            label: hasUnreadNotifications ? 'Notifications, unread' : 'Notifications',
            icon: hasUnreadNotifications ? barIcons.bellUnread : barIcons.bell,
            onPress: () => navigation.push('Notifications/Notifications'),
        },
        {
            id: 'messages',
            label: hasUnreadThreads ? 'Messages, unread' : 'Messages',
            icon: hasUnreadThreads ? barIcons.messageCircleUnread : barIcons.messageCircle,
            onPress: () => navigation.push('Messages/Messages'),
        },
    ];
}

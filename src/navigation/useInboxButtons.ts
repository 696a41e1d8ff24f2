import {useColorScheme} from 'react-native';

import {barIcons, unreadBarIcons} from '../../assets/icons';
import {useHasUnreadThreads} from '../services/messages/useThreads';
import {useHasUnreadNotifications} from '../services/notifications/useNotifications';
import {useNavigation} from './useNavigation';
import type {TopBarButton} from './useTopBar';

/** The Notifications and Messages buttons, each with a dot while something is unread. */
export function useInboxButtons(): TopBarButton[] {
    const navigation = useNavigation();
    const hasUnreadNotifications = useHasUnreadNotifications();
    const hasUnreadThreads = useHasUnreadThreads();
    const unreadIcons = useColorScheme() === 'dark' ? unreadBarIcons.dark : unreadBarIcons.light;

    return [
        {
            id: 'notifications',
            label: hasUnreadNotifications ? 'Notifications, unread' : 'Notifications',
            icon: hasUnreadNotifications ? unreadIcons.bell : barIcons.bell,
            isMulticolor: hasUnreadNotifications,
            onPress: () => navigation.push('Notifications/Notifications'),
        },
        {
            id: 'messages',
            label: hasUnreadThreads ? 'Messages, unread' : 'Messages',
            icon: hasUnreadThreads ? unreadIcons.messageCircle : barIcons.messageCircle,
            isMulticolor: hasUnreadThreads,
            onPress: () => navigation.push('Messages/Messages'),
        },
    ];
}

import {type ReactElement, useEffect, useState} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {NotificationRow} from '../../components/NotificationRow';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {RowsSkeleton} from '../../components/Skeleton';
import type {Notification} from '../../entities/Notification';
import {createScreenOptions} from '../../navigation/options';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import {useNavigation} from '../../navigation/useNavigation';
import {useOpenNotification} from '../../navigation/useOpenNotification';
import {useIsOffline} from '../../platform/useIsOffline';
import {useMarkNotificationsRead, useNotifications} from '../../services/notifications/useNotifications';

/** A thread's notification keeps its id when a later message renews it. */
function getOccurrenceKey({id, createdAt}: Notification): string {
    return `${id}:${createdAt}`;
}

export default function Notifications(): ReactElement {
    const navigation = useNavigation();
    const query = useNotifications();
    const openNotification = useOpenNotification();
    const {mutate: markRead} = useMarkNotificationsRead();
    const isVisible = useIsScreenVisible();
    const isOffline = useIsOffline();

    // Showing the list marks it read, but an item keeps its dot until the user opens it or leaves the screen.
    const [isNewByKey, setIsNewByKey] = useState<Record<string, boolean | undefined>>({});
    const unseenItems =
        query.data?.filter(item => !item.isRead && isNewByKey[getOccurrenceKey(item)] === undefined) ?? [];
    if (query.isFetchedAfterMount && unseenItems.length > 0) {
        setIsNewByKey({...isNewByKey, ...Object.fromEntries(unseenItems.map(item => [getOccurrenceKey(item), true]))});
    }

    const until = query.isFetchedAfterMount ? query.data?.[0]?.createdAt : undefined;
    useEffect(() => {
        if (isVisible && !isOffline && until !== undefined) {
            markRead({until});
        }
    }, [isVisible, isOffline, markRead, until]);

    return (
        <Screen>
            <PagedList
                query={query}
                keyExtractor={notification => notification.id}
                renderItem={notification => (
                    <NotificationRow
                        notification={notification}
                        isUnread={isNewByKey[getOccurrenceKey(notification)] ?? !notification.isRead}
                        onPress={() => {
                            setIsNewByKey({...isNewByKey, [getOccurrenceKey(notification)]: false});
                            openNotification(notification);
                        }}
                    />
                )}
                skeleton={<RowsSkeleton />}
                empty={
                    <EmptyState
                        icon="bell"
                        title="Nothing new yet"
                        message="First votes, new followers and competition news will show up here."
                        action={{title: 'Post a dish', onPress: () => navigation.showModal('Dishes/PostDish')}}
                    />
                }
            />
        </Screen>
    );
}

Notifications.options = createScreenOptions({title: 'Notifications'});

import {makeStyles} from '@rneui/themed';
import {type ReactElement, useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '../components/IconButton';
import {NotificationRow} from '../components/NotificationRow';
import {useAnnouncement} from '../components/useAnnouncement';
import {useEntranceProgress} from '../components/useEntranceProgress';
import {getNotificationText, type Notification} from '../entities/Notification';
import {useMarkNotificationsRead} from '../services/notifications/useNotifications';
import {useAccount} from '../services/ServicesContext';
import {radii, spacing} from '../styles/metrics';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useOpenNotification} from './useOpenNotification';

interface BannerProps {
    notification: Notification;
    onDismiss(): void;
}

const DURATION_MS = 6000;

const useStyles = makeStyles(({colors}) => ({
    banner: {
        position: 'absolute',
        left: spacing.sm,
        right: spacing.sm,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
        boxShadow: [{offsetX: 0, offsetY: 8, blurRadius: 24, spreadDistance: -10, color: colors.scrim}],
    },
}));

function Banner({notification, onDismiss}: BannerProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const progress = useEntranceProgress();
    const openNotification = useOpenNotification();
    const {mutate: markRead} = useMarkNotificationsRead();
    useAnnouncement(getNotificationText(notification).title);

    function openSubject(): void {
        markRead({id: notification.id});
        openNotification(notification);
        onDismiss();
    }

    const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [-spacing.xl, 0]});
    return (
        <Animated.View
            role="alert"
            style={[styles.banner, {top: insets.top + spacing.xs, opacity: progress, transform: [{translateY}]}]}>
            <NotificationRow
                notification={notification}
                onPress={openSubject}
                action={<IconButton icon="x" label="Dismiss alert" color="textMuted" onPress={onDismiss} />}
            />
        </Animated.View>
    );
}

function LatestAlert(): ReactElement | null {
    const {push} = useAccount().services;
    const [notification, setNotification] = useState<Notification | null>(null);

    useEffect(() => push.alerts.subscribe(setNotification), [push]);

    useEffect(() => {
        if (notification === null) {
            return undefined;
        }
        const timer = setTimeout(() => setNotification(null), DURATION_MS);
        return () => clearTimeout(timer);
    }, [notification]);

    return notification && <Banner notification={notification} onDismiss={() => setNotification(null)} />;
}

/** Shows each alert over the visible screen. It is part of that screen, so a tap can push onto its stack. */
export function AlertBanner(): ReactElement | null {
    return useIsScreenVisible() ? <LatestAlert /> : null;
}

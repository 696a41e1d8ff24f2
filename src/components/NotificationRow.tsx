import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {getNotificationText, type Notification} from '../entities/Notification';
import {radii, sizes} from '../styles/metrics';
import {formatRelativeTime} from '../utils/dates';
import {Avatar} from './Avatar';
import {DishThumbnail} from './DishThumbnail';
import {Icon, type IconName} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';

interface Props extends Pick<ListRowProps, 'action' | 'onPress'> {
    notification: Notification;
    isUnread?: boolean;
}

const ICON_BY_TYPE: Record<Notification['type'], IconName> = {
    first_vote: 'swords',
    rank_change: 'chart-no-axes-column',
    new_follower: 'user-plus',
    new_message: 'message-circle',
    competition_opened: 'flag',
    competition_closed: 'trophy',
    entry_disqualified: 'ban',
    dish_under_review: 'eye-off',
};

const useStyles = makeStyles(({colors}) => ({
    iconCircle: {
        width: sizes.thumbnail,
        height: sizes.thumbnail,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
        backgroundColor: colors.primaryMuted,
    },
    typeBadge: {
        position: 'absolute',
        right: -5,
        bottom: -4,
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: colors.accent,
    },
    unreadDot: {width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.primary},
}));

function renderSubject(notification: Notification): ReactElement | null {
    if ('actor' in notification) {
        return <Avatar user={notification.actor} size={sizes.thumbnail} />;
    }
    return 'dish' in notification && notification.dish.media ? <DishThumbnail media={notification.dish.media} /> : null;
}

export function NotificationRow({notification, isUnread = false, ...rowProps}: Props): ReactElement {
    const styles = useStyles();
    const {title, detail} = getNotificationText(notification);
    const time = formatRelativeTime(notification.createdAt);
    const icon = ICON_BY_TYPE[notification.type] ?? 'bell';
    const subject = renderSubject(notification);

    const leading = subject ? (
        <View>
            {subject}
            <View style={styles.typeBadge}>
                <Icon name={icon} size={12} color="onAccent" />
            </View>
        </View>
    ) : (
        <View style={styles.iconCircle}>
            <Icon name={icon} size={22} color="primary" />
        </View>
    );

    return (
        <ListRow
            title={title}
            subtitle={`${detail} · ${time}`}
            numberOfLines={0}
            label={`${isUnread ? 'New. ' : ''}${title}. ${detail}. ${time}`}
            leading={leading}
            trailing={isUnread && <View style={styles.unreadDot} />}
            {...rowProps}
        />
    );
}

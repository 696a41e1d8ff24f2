import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {HIDDEN_MESSAGE_TEXT} from '../../entities/Message';
import type {TimelineEntry} from '../../entities/ThreadTimeline';
import type {UserSummary} from '../../entities/User';
import type {ColorName} from '../../styles/colors';
import {radii, sizes, spacing} from '../../styles/metrics';
import {formatTime} from '../../utils/dates';

interface Props {
    entry: TimelineEntry;
    peer: UserSummary;
    isTimeShown: boolean;
    onPress(): void;
    onLongPress(): void;
}

const CAPTION_BY_STATUS: Record<TimelineEntry['status'], {text: string; icon?: IconName; color: ColorName}> = {
    received: {text: 'Received', color: 'textMuted'},
    sent: {text: 'Sent', icon: 'check', color: 'textMuted'},
    waiting: {text: 'Waiting to send', icon: 'clock', color: 'textMuted'},
    failed: {text: 'Not sent. Tap to try again.', icon: 'circle-alert', color: 'negative'},
};

const ACCESSIBILITY_ACTIONS = [{name: 'showActions', label: 'Message actions'}];

const useStyles = makeStyles(({colors}) => ({
    dayLabel: {paddingTop: spacing.lg, paddingBottom: spacing.xs},
    message: {maxWidth: '80%', alignSelf: 'flex-start', alignItems: 'flex-start', gap: spacing.xs, marginTop: 6},
    ownMessage: {alignSelf: 'flex-end', alignItems: 'flex-end'},
    bubble: {
        maxWidth: '100%',
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: spacing.md + 2,
        paddingVertical: spacing.sm + 1,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    filledBubble: {borderColor: colors.primary, backgroundColor: colors.primary},
    failedBubble: {borderColor: colors.negative},
    caption: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
    captionText: {flexShrink: 1},
}));

export function MessageBubble({entry, peer, isTimeShown, onPress, onLongPress}: Props): ReactElement {
    const styles = useStyles();
    const {status, message, dayLabel, isStatusShown} = entry;
    const isOwn = status !== 'received';
    const isFilled = (status === 'sent' || status === 'waiting') && message.body !== null;
    const plainColor = message.body === null ? 'textMuted' : 'text';
    const body = message.body ?? HIDDEN_MESSAGE_TEXT;
    const time = formatTime(message.createdAt);
    const caption = CAPTION_BY_STATUS[status];

    return (
        <View>
            {dayLabel !== null && (
                <Text role="heading" variant="caption" color="textMuted" align="center" style={styles.dayLabel}>
                    {dayLabel}
                </Text>
            )}
            <Touchable
                aria-label={`${isOwn ? 'You' : peer.displayName}: ${body}, ${time}, ${caption.text}`}
                onPress={onPress}
                onLongPress={onLongPress}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={onLongPress}
                style={[styles.message, isOwn && styles.ownMessage]}>
                <View
                    style={[
                        styles.bubble,
                        isFilled && styles.filledBubble,
                        status === 'failed' && styles.failedBubble,
                    ]}>
                    <Text testID="message-body" color={isFilled ? 'onPrimary' : plainColor}>
                        {body}
                    </Text>
                </View>
                {(isStatusShown || isTimeShown) && (
                    <View style={styles.caption}>
                        {caption.icon && <Icon name={caption.icon} size={13} color={caption.color} />}
                        <Text variant="caption" color={caption.color} style={styles.captionText}>
                            {isTimeShown ? `${caption.text} · ${time}` : caption.text}
                        </Text>
                    </View>
                )}
            </Touchable>
        </View>
    );
}

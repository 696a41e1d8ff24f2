import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {HIDDEN_MESSAGE_TEXT, type OutboxMessage, type ThreadSummary} from '../../entities/Message';
import {useOutboxMessages} from '../../services/messages/useOutboxMessages';
import {sizes, spacing} from '../../styles/metrics';
import {formatRelativeTime} from '../../utils/dates';

interface Props {
    thread: Omit<ThreadSummary, 'id'>;
    onPress(): void;
}

const MAX_SHOWN_COUNT = 99;

const styles = StyleSheet.create({
    unreadBadge: {marginTop: spacing.xs},
});

function formatPreview({peer, lastMessage}: Props['thread'], outboxMessage: OutboxMessage | undefined): string {
    if (outboxMessage !== undefined) {
        return `${outboxMessage.error ? 'Not sent' : 'Waiting to send'}: ${outboxMessage.body}`;
    }
    if (lastMessage.body === null) {
        return HIDDEN_MESSAGE_TEXT;
    }
    return lastMessage.senderId === peer.id ? lastMessage.body : `You: ${lastMessage.body}`;
}

export function ThreadRow({thread, onPress}: Props): ReactElement {
    const {peer, lastMessage, unreadCount} = thread;
    const preview = formatPreview(thread, useOutboxMessages(peer.id).at(-1)).replace(/\s+/g, ' ');
    const time = formatRelativeTime(lastMessage.createdAt);
    const countText = unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(unreadCount);

    return (
        <ListRow
            title={peer.displayName}
            subtitle={preview}
            numberOfLines={1}
            label={[peer.displayName, unreadCount > 0 && `${countText} unread`, preview, time]
                .filter(Boolean)
                .join(', ')}
            leading={<Avatar user={peer} size={sizes.thumbnail} />}
            details={
                <>
                    <Text variant="caption" color={unreadCount > 0 ? 'primary' : 'textMuted'}>
                        {time}
                    </Text>
                    {unreadCount > 0 && <Badge tone="primary" label={countText} style={styles.unreadBadge} />}
                </>
            }
            onPress={onPress}
        />
    );
}

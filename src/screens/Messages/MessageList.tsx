import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {ActivityIndicator, FlatList, StyleSheet, View} from 'react-native';

import {Notice} from '../../components/Notice';
import {getErrorMessage} from '../../entities/ErrorMessage';
import type {TimelineEntry} from '../../entities/ThreadTimeline';
import type {UserSummary} from '../../entities/User';
import {useLoadOlderMessages} from '../../services/messages/useConversation';
import {sizes, spacing} from '../../styles/metrics';
import {useColors} from '../../styles/useColors';
import {MessageBubble} from './MessageBubble';
import {useMessageActions} from './useMessageActions';

interface Props {
    peer: UserSummary;
    /** Newest first. */
    entries: TimelineEntry[];
    /** Shown above the entries when no older message remains to be loaded. */
    threadStart: ReactNode;
    ref: Ref<FlatList<TimelineEntry>>;
}

/** Follows new messages near the bottom, and holds the position while the user reads older ones. */
const SCROLL_ANCHORING = {minIndexForVisible: 0, autoscrollToTopThreshold: 80};

const styles = StyleSheet.create({
    content: {flexGrow: 1, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md},
    threadStart: {flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm},
});

export function MessageList({peer, entries, threadStart, ref}: Props): ReactElement {
    const colors = useColors();
    const olderMessages = useLoadOlderMessages(peer.id);
    const showMessageActions = useMessageActions();
    const [selectedKey, setSelectedKey] = useState<string>();

    const oldestMessage = entries.at(-1)?.message;
    const pageBoundary =
        oldestMessage && 'sequence' in oldestMessage && oldestMessage.sequence > 1 ? oldestMessage : undefined;

    function loadOlderMessages(): void {
        if (pageBoundary !== undefined && !olderMessages.isPending) {
            olderMessages.mutate(pageBoundary);
        }
    }

    function renderPagingState(): ReactElement {
        if (olderMessages.isError) {
            const action = {title: 'Retry', onPress: loadOlderMessages};
            return <Notice tone="error" message={getErrorMessage(olderMessages.error)} action={action} />;
        }
        return <ActivityIndicator accessible accessibilityLabel="Loading earlier messages" color={colors.textMuted} />;
    }

    function handlePress(entry: TimelineEntry): void {
        if (entry.status === 'failed') {
            showMessageActions(entry);
        } else {
            setSelectedKey(entry.key === selectedKey ? undefined : entry.key);
        }
    }

    return (
        <FlatList
            ref={ref}
            inverted
            data={entries}
            initialNumToRender={20}
            renderItem={({item}) => (
                <MessageBubble
                    entry={item}
                    peer={peer}
                    isTimeShown={item.key === selectedKey}
                    onPress={() => handlePress(item)}
                    onLongPress={() => showMessageActions(item)}
                />
            )}
            ListFooterComponent={<View>{pageBoundary === undefined ? threadStart : renderPagingState()}</View>}
            ListFooterComponentStyle={styles.threadStart}
            onEndReached={() => !olderMessages.isError && loadOlderMessages()}
            onEndReachedThreshold={0.5}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={styles.content}
        />
    );
}

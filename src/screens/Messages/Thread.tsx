import {type ReactElement, type ReactNode, useEffect, useMemo, useRef} from 'react';
import {type FlatList, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useReduceMotion} from '../../components/accessibilitySettings';
import {IS_KEYBOARD_AVOIDANCE_ENABLED, KeyboardScreen} from '../../components/KeyboardScreen';
import {QueryFallback} from '../../components/QueryFallback';
import {useAnnouncement} from '../../components/useAnnouncement';
import {hasErrorCode} from '../../entities/ApiError';
import {createTimeline, type TimelineEntry} from '../../entities/ThreadTimeline';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {UnavailableState} from '../../navigation/UnavailableState';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import {useUserTitle} from '../../navigation/UserTitle';
import {useTopBar} from '../../navigation/useTopBar';
import {useIsOffline} from '../../platform/useIsOffline';
import {useConversation, useMarkConversationRead} from '../../services/messages/useConversation';
import {useOutboxMessages} from '../../services/messages/useOutboxMessages';
import {useAccount} from '../../services/ServicesContext';
import {Composer} from './Composer';
import {MessageList} from './MessageList';
import {ThreadIntroduction} from './ThreadIntroduction';
import {ThreadSkeleton} from './ThreadSkeleton';
import {useThreadMenu} from './useThreadMenu';

const styles = StyleSheet.create({
    content: {flex: 1},
});

function describeLatestEntry(entry: TimelineEntry | undefined, peerName: string): string | null {
    if (entry?.status === 'failed') {
        return 'Message not sent';
    }
    return entry?.status === 'received' && entry.message.body !== null ? `${peerName}: ${entry.message.body}` : null;
}

export default function Thread({peer: initialPeer}: ScreenProps<'Messages/Thread'>): ReactElement {
    const {userId, services} = useAccount();
    const insets = useSafeAreaInsets();
    const isVisible = useIsScreenVisible();
    const isOffline = useIsOffline();
    const isMotionReduced = useReduceMotion();
    const listRef = useRef<FlatList<TimelineEntry>>(null);

    const query = useConversation(initialPeer.id);
    const peer = query.data?.peer ?? initialPeer;
    const messages = query.data?.messages;
    const outboxMessages = useOutboxMessages(peer.id);
    const entries = useMemo(
        () => createTimeline(userId, messages ?? [], outboxMessages),
        [userId, messages, outboxMessages],
    );
    const isUnavailable = hasErrorCode(query.error, 'not_found');

    const menuButton = useThreadMenu(peer);
    useTopBar(isUnavailable ? {title: 'Messages', buttons: []} : {buttons: [menuButton]});
    useUserTitle(isUnavailable ? null : peer);
    useMarkConversationRead(query.data, isVisible && !isOffline);
    // The open thread shows no alert, so a screen reader has no other sign of a new or refused message.
    useAnnouncement(isVisible ? describeLatestEntry(entries[0], peer.displayName) : null);
    useEffect(
        () => (isVisible ? services.push.suppressMessageAlerts(peer.id) : undefined),
        [isVisible, services, peer.id],
    );

    function renderThreadStart(): ReactNode {
        if (isUnavailable) {
            return (
                <UnavailableState
                    icon="message-circle-off"
                    title="Conversation unavailable"
                    message="You can't message this member."
                />
            );
        }
        if (messages === undefined) {
            return <QueryFallback query={query} skeleton={<ThreadSkeleton />} isCompact />;
        }
        return <ThreadIntroduction peer={peer} isEmpty={entries.length === 0} />;
    }

    return (
        <KeyboardScreen offlineDetail="messages will send later">
            {/* The keyboard covers the bottom inset, which the composer already includes. */}
            <KeyboardAvoidingView
                enabled={IS_KEYBOARD_AVOIDANCE_ENABLED}
                behavior="padding"
                automaticOffset
                keyboardVerticalOffset={-insets.bottom}
                style={styles.content}>
                <MessageList ref={listRef} peer={peer} entries={entries} threadStart={renderThreadStart()} />
                {isUnavailable ? (
                    <View style={{height: insets.bottom}} />
                ) : (
                    <Composer
                        peerId={peer.id}
                        onSend={() => listRef.current?.scrollToOffset({offset: 0, animated: !isMotionReduced})}
                    />
                )}
            </KeyboardAvoidingView>
        </KeyboardScreen>
    );
}

Thread.options = createScreenOptions();

import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {RowsSkeleton} from '../../components/Skeleton';
import {createScreenOptions} from '../../navigation/options';
import {useNavigation} from '../../navigation/useNavigation';
import {useLatestOutboxMessages} from '../../services/messages/useOutboxMessages';
import {useThreads} from '../../services/messages/useThreads';
import {ThreadRow} from './ThreadRow';
import {UnsentThreadRow} from './UnsentThreadRow';

export default function Messages(): ReactElement {
    const navigation = useNavigation();
    const query = useThreads();
    const firstMessages = useLatestOutboxMessages().filter(
        ({recipientId, error}) => error?.code !== 'not_found' && !query.data?.some(({peer}) => peer.id === recipientId),
    );

    return (
        <Screen>
            <PagedList
                query={query}
                keyExtractor={thread => thread.id}
                renderItem={thread => (
                    <ThreadRow
                        thread={thread}
                        onPress={() => navigation.push('Messages/Thread', {peer: thread.peer})}
                    />
                )}
                header={
                    firstMessages.length > 0 &&
                    firstMessages.map(message => <UnsentThreadRow key={message.recipientId} message={message} />)
                }
                skeleton={<RowsSkeleton />}
                empty={
                    firstMessages.length === 0 && (
                        <EmptyState
                            icon="message-circle"
                            title="No messages yet"
                            message="Open a cook's profile and tap Message to ask how they did it."
                            action={{title: 'Find cooks', onPress: () => navigation.selectTab('Discover')}}
                        />
                    )
                }
            />
        </Screen>
    );
}

Messages.options = createScreenOptions({title: 'Messages'});

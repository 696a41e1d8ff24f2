import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {RowsSkeleton} from '../../components/Skeleton';
import {createScreenOptions} from '../../navigation/options';
import {useNavigation} from '../../navigation/useNavigation';
import {useThreads} from '../../services/messages/useThreads';
import {ThreadRow} from './ThreadRow';

export default function Messages(): ReactElement {
    const navigation = useNavigation();
    const query = useThreads();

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
                skeleton={<RowsSkeleton />}
                empty={
                    <EmptyState
                        icon="message-circle"
                        title="No messages yet"
                        message="Open a cook's profile and tap Message to ask how they did it."
                        action={{title: 'Find cooks', onPress: () => navigation.selectTab('Discover')}}
                    />
                }
            />
        </Screen>
    );
}

Messages.options = createScreenOptions({title: 'Messages'});

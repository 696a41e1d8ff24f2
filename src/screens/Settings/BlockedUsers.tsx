import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {RowsSkeleton} from '../../components/Skeleton';
import {createScreenOptions} from '../../navigation/options';
import {useBlockedUsers} from '../../services/blocks/useBlocks';
import {BlockedUserRow} from './BlockedUserRow';

export default function BlockedUsers(): ReactElement {
    const query = useBlockedUsers();

    return (
        <Screen>
            <PagedList
                query={query}
                keyExtractor={({id}) => id}
                renderItem={user => <BlockedUserRow key={user.id} user={user} />}
                skeleton={<RowsSkeleton count={3} />}
                empty={
                    <EmptyState
                        icon="ban"
                        title="You haven't blocked anyone"
                        message="To block someone, open the menu on their profile or in your conversation."
                    />
                }
            />
        </Screen>
    );
}

BlockedUsers.options = createScreenOptions({title: 'Blocked members'});

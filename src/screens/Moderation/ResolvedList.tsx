import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {CardSkeleton} from '../../components/Skeleton';
import {useModerationActions} from '../../services/moderation/useModeration';
import {ActionCard} from './ActionCard';

export function ResolvedList(): ReactElement {
    const query = useModerationActions();

    return (
        <PagedList
            query={query}
            layout="cards"
            keyExtractor={({id}) => id}
            renderItem={action => <ActionCard key={action.id} action={action} />}
            skeleton={<CardSkeleton count={2} />}
            empty={
                <EmptyState
                    icon="history"
                    title="No decisions yet"
                    message="Every decision is listed here, with who made it and a way to undo it."
                />
            }
        />
    );
}

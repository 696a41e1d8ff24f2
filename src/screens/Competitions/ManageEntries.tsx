import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {RowsSkeleton} from '../../components/Skeleton';
import {describeDisqualification, type Entry, getEntryTitle} from '../../entities/Entry';
import {formatRank} from '../../entities/Rank';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {
    type ManagedStatus,
    useManagedEntries,
    useReinstateEntry,
} from '../../services/competitions/useCompetitionAdmin';
import {EntryThumbnail} from './EntryThumbnail';

const SEGMENTS = [
    {value: 'active', label: 'Ranked'},
    {value: 'disqualified', label: 'Disqualified'},
] as const;

const EMPTY_MESSAGES: Record<ManagedStatus, string> = {
    active: 'Dishes appear here as cooks enter them.',
    disqualified: 'No entry has been disqualified.',
};

export default function ManageEntries({competitionId}: ScreenProps<'Competitions/ManageEntries'>): ReactElement {
    const navigation = useNavigation();
    const {showError} = useOverlays();
    const isOffline = useIsOffline();
    const [status, setStatus] = useState<ManagedStatus>('active');
    const query = useManagedEntries(competitionId, status);
    const reinstatement = useReinstateEntry();

    function renderAction(entry: Entry): ReactElement | null {
        const description = `${getEntryTitle(entry)} by ${entry.owner.displayName}`;
        if (entry.status === 'active') {
            return (
                <IconButton
                    icon="ban"
                    color="negative"
                    label={`Disqualify ${description}`}
                    onPress={() => navigation.showModal('Competitions/DisqualifyEntry', {entry})}
                />
            );
        }
        // A moderator's action is undone in the moderation queue.
        return entry.disqualificationReason === null ? null : (
            <Button
                title="Reinstate"
                label={`Reinstate ${description}`}
                variant="secondary"
                isCompact
                isLoading={reinstatement.isPending && reinstatement.variables === entry.id}
                isDisabled={isOffline}
                onPress={() => reinstatement.mutate(entry.id, {onError: showError})}
            />
        );
    }

    function renderEntry(entry: Entry): ReactElement {
        const {dish, owner, rank} = entry;
        return (
            <ListRow
                leading={<EntryThumbnail entry={entry} />}
                title={getEntryTitle(entry)}
                subtitle={`${owner.displayName} · ${rank === null ? describeDisqualification(entry) : formatRank(rank)}`}
                action={renderAction(entry)}
                onPress={dish ? () => navigation.push('Dishes/DishDetail', {dishId: dish.id}) : undefined}
            />
        );
    }

    return (
        <Screen offlineDetail="reconnect to make changes">
            <PagedList
                query={query}
                keyExtractor={entry => entry.id}
                renderItem={renderEntry}
                header={<SegmentedControl options={SEGMENTS} value={status} onChange={setStatus} />}
                skeleton={<RowsSkeleton />}
                empty={<EmptyState title="No entries" message={EMPTY_MESSAGES[status]} />}
            />
        </Screen>
    );
}

ManageEntries.options = createScreenOptions({title: 'Manage entries'});

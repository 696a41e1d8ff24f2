import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import type {EntryWithCompetition} from '../../entities/Entry';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {useWithdrawEntry} from '../../services/competitions/useEntries';

function describeConsequence({competition, wins, losses}: EntryWithCompetition): string {
    if (competition.state !== 'open') {
        return "Entries have closed, so it loses its rank and can't enter again.";
    }
    return wins + losses > 0
        ? "It has been judged, so you can't enter a different dish. You can enter this one again with its record."
        : 'You can enter this dish or another one until entries close.';
}

export function WithdrawButton({entry}: {entry: EntryWithCompetition}): ReactElement {
    const {requestConfirmation, showError, showToast} = useOverlays();
    const isOffline = useIsOffline();
    const withdrawal = useWithdrawEntry(entry.id);
    const {title} = entry.competition;

    async function withdrawEntry(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Withdraw from ${title}?`,
            message: describeConsequence(entry),
            confirmTitle: 'Withdraw',
            isDestructive: true,
        });
        if (isConfirmed) {
            withdrawal.mutate(undefined, {
                onSuccess: () => showToast('Entry withdrawn.'),
                onError: showError,
            });
        }
    }

    return (
        <Button
            title="Withdraw"
            label={`Withdraw from ${title}`}
            variant="destructive"
            isCompact
            isLoading={withdrawal.isPending}
            isDisabled={isOffline}
            onPress={withdrawEntry}
        />
    );
}

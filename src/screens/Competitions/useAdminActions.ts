import type {Competition} from '../../entities/Competition';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import {useCancelCompetition} from '../../services/competitions/useCompetitionAdmin';

/** Returns a function that shows what an admin can do with a competition in its state. */
export function useAdminActions(): (competition: Competition) => void {
    const navigation = useNavigation();
    const {showActionSheet, requestConfirmation, showError, showToast} = useOverlays();
    const cancellation = useCancelCompetition();

    async function cancelCompetition({id, title}: Competition): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Cancel ${title}?`,
            message: "Its theme, rules and dates are deleted. This can't be undone.",
            confirmTitle: 'Cancel competition',
            cancelTitle: 'Keep it',
            isDestructive: true,
        });
        if (isConfirmed) {
            cancellation.mutate(id, {
                onSuccess: () => showToast('Competition canceled.'),
                onError: showError,
            });
        }
    }

    return competition => {
        const {id: competitionId, title, state} = competition;
        const editAction = {
            title: 'Edit',
            icon: 'pencil',
            onPress: () => navigation.showModal('Competitions/CompetitionEditor', {mode: 'edit', competition}),
        } as const;
        const repeatAction = {
            title: 'Repeat next week',
            icon: 'repeat',
            onPress: () => navigation.showModal('Competitions/CompetitionEditor', {mode: 'repeat', competition}),
        } as const;
        const entriesAction = {
            title: 'Manage entries',
            icon: 'list-checks',
            onPress: () => navigation.push('Competitions/ManageEntries', {competitionId}),
        } as const;
        const cancelAction = {
            title: 'Cancel competition',
            icon: 'calendar-x',
            isDestructive: true,
            onPress: () => cancelCompetition(competition),
        } as const;
        const actionsByState = {
            upcoming: [editAction, repeatAction, cancelAction],
            open: [editAction, repeatAction, entriesAction],
            voting: [editAction, repeatAction, entriesAction],
            closed: [repeatAction, entriesAction],
        };
        showActionSheet({title, actions: actionsByState[state]});
    };
}

import type {SheetAction} from '../../components/ActionSheet';
import type {ReportTarget} from '../../entities/Report';
import type {UserSummary} from '../../entities/User';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {useBlockUser} from '../../services/blocks/useBlocks';

interface SafetyActions {
    createReportAction(title: string, target: ReportTarget): SheetAction;
    /** Report and Block. Blocking leaves the current screen, which is about that user. */
    createUserActions(user: UserSummary): SheetAction[];
}

/** The Report and Block rows of action sheets. */
export function useSafetyActions(): SafetyActions {
    const navigation = useNavigation();
    const {requestConfirmation, showError, showToast} = useOverlays();
    const isOffline = useIsOffline();
    const block = useBlockUser();

    async function blockUser({id, displayName}: UserSummary): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Block ${displayName}?`,
            message:
                "You won't see each other's profile, dishes or messages, and any follows end. They aren't told. You can unblock them in Settings.",
            confirmTitle: 'Block',
            isDestructive: true,
        });
        if (isConfirmed) {
            block.mutate(id, {
                onSuccess() {
                    navigation.pop();
                    showToast('Member blocked.');
                },
                onError: showError,
            });
        }
    }

    function createReportAction(title: string, target: ReportTarget): SheetAction {
        return {
            title,
            icon: 'flag',
            isDestructive: true,
            isDisabled: isOffline,
            onPress: () => navigation.showModal('Moderation/Report', {target}),
        };
    }

    return {
        createReportAction,
        createUserActions: user => [
            createReportAction('Report member', {targetType: 'user', targetId: user.id}),
            {title: 'Block', icon: 'ban', isDestructive: true, isDisabled: isOffline, onPress: () => blockUser(user)},
        ],
    };
}

import {barIcons} from '../../../assets/icons';
import type {SheetAction} from '../../components/ActionSheet';
import type {Dish} from '../../entities/Dish';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import {useTopBar} from '../../navigation/useTopBar';
import {useIsOffline} from '../../platform/useIsOffline';
import {useDeleteDish} from '../../services/dishes/useDish';
import {useAccount} from '../../services/ServicesContext';
import {useSafetyActions} from '../Moderation/useSafetyActions';
import {useShareButton} from './useShareButton';

/** `dish` is undefined until it has loaded. */
export function useDishTopBar(dishId: string, dish: Dish | undefined): void {
    const navigation = useNavigation();
    const {showActionSheet, requestConfirmation, showError, showToast} = useOverlays();
    const {userId} = useAccount();
    const {createReportAction} = useSafetyActions();
    const isOffline = useIsOffline();
    const shareButton = useShareButton(dish);
    const deletion = useDeleteDish(dishId);

    async function deleteDish(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Delete this dish?',
            message: "Its picture, story, recipe, record and competition entries go with it. This can't be undone.",
            confirmTitle: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) {
            deletion.mutate(undefined, {
                onSuccess() {
                    navigation.pop();
                    showToast('Dish deleted.');
                },
                onError: showError,
            });
        }
    }

    function listActions({owner, story}: Dish): SheetAction[] {
        if (owner.id !== userId) {
            return [createReportAction('Report dish', {targetType: 'dish', targetId: dishId})];
        }
        return [
            {
                title: 'Edit story',
                icon: 'pencil',
                onPress: () => navigation.showModal('Dishes/EditStory', {dishId, story}),
            },
            {title: 'Delete dish', icon: 'trash-2', isDestructive: true, onPress: deleteDish},
        ];
    }

    const actions = dish ? listActions(dish) : [];
    const moreButton = {
        id: 'more',
        label: 'More actions',
        icon: barIcons.ellipsis,
        isDisabled: isOffline || deletion.isPending,
        onPress: () => showActionSheet({actions}),
    };
    useTopBar({buttons: [...(shareButton ? [shareButton] : []), ...(actions.length > 0 ? [moreButton] : [])]});
}

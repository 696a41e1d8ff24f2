import {barIcons} from '../../assets/icons';
import {useInboxButtons} from './useInboxButtons';
import {useNavigation} from './useNavigation';
import {type TopBarButton, useTopBar} from './useTopBar';

/** Shows the buttons that all tabs share, to the right of the tab's own. */
export function useTabTopBar(ownButtons: TopBarButton[] = []): void {
    const navigation = useNavigation();
    const inboxButtons = useInboxButtons();

    useTopBar({
        buttons: [
            ...ownButtons,
            ...inboxButtons,
            {
                id: 'postDish',
                label: 'Post dish',
                icon: barIcons.circlePlus,
                isPrimary: true,
                onPress: () => navigation.showModal('Dishes/PostDish'),
            },
        ],
    });
}

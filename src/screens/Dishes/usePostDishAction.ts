import type {ButtonProps} from '../../components/Button';
import {useNavigation} from '../../navigation/useNavigation';
import {useIsOffline} from '../../platform/useIsOffline';

/** The next step from an empty state that a new dish would fill. */
export function usePostDishAction(): ButtonProps {
    const navigation = useNavigation();
    const isOffline = useIsOffline();

    return {title: 'Post a dish', isDisabled: isOffline, onPress: () => navigation.showModal('Dishes/PostDish')};
}

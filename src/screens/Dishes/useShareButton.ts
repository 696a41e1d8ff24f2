import {barIcons} from '../../../assets/icons';
import type {Dish} from '../../entities/Dish';
import type {TopBarButton} from '../../navigation/useTopBar';
import {usePlatform} from '../../platform/PlatformContext';

/** The top bar button that shares a dish's public page. Only a live dish has one. */
export function useShareButton(dish: Dish | undefined): TopBarButton | null {
    const {configuration, sharing} = usePlatform();
    if (dish?.status !== 'live') {
        return null;
    }
    const link = {
        title: dish.title,
        message: `${dish.title}, on Cloche`,
        url: `${configuration.apiUrl}/share/dishes/${dish.id}`,
    };
    return {id: 'share', label: 'Share', icon: barIcons.share, onPress: () => sharing.shareLink(link)};
}

import {useEffect} from 'react';
import {useStore} from 'zustand';

import {useIncomingLinksService} from '../services/ServicesContext';
import {useNavigation} from './useNavigation';

/** Opens linked dishes in a modal, which leaves a half-filled form beneath it intact. Call it in one tab. */
export function useIncomingLinks(): void {
    const navigation = useNavigation();
    const incomingLinks = useIncomingLinksService();
    const dishId = useStore(incomingLinks.store, state => state.pendingDishId);

    useEffect(() => {
        if (dishId !== null) {
            incomingLinks.clearPendingDish();
            navigation.showModal('Dishes/DishDetail', {dishId});
        }
    }, [dishId, incomingLinks, navigation]);
}

import type {Standing} from '../../entities/Standing';
import {useNavigation} from '../../navigation/useNavigation';

/** Returns a function that opens the dish or chef of a standing. */
export function useStandingNavigation(): (standing: Standing) => void {
    const navigation = useNavigation();
    return ({dish, chef}) =>
        dish
            ? navigation.push('Dishes/DishDetail', {dishId: dish.id})
            : navigation.push('Profile/PublicProfile', {userId: chef.id});
}

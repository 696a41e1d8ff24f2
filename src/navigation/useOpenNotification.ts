import type {Notification} from '../entities/Notification';
import {useNavigation} from './useNavigation';

/** Returns a function that pushes the screen of a notification's subject. */
export function useOpenNotification(): (notification: Notification) => void {
    const {push} = useNavigation();

    return notification => {
        switch (notification.type) {
            case 'first_vote':
            case 'dish_under_review':
                return push('Dishes/DishDetail', {dishId: notification.dish.id});
            case 'new_follower':
                return push('Profile/PublicProfile', {userId: notification.actor.id});
            case 'new_message':
                return push('Messages/Thread', {peer: notification.actor});
            case 'rank_change':
            case 'competition_opened':
            case 'competition_closed':
            case 'entry_disqualified':
                return push('Competitions/CompetitionDetail', {competitionId: notification.competition.id});
        }
    };
}

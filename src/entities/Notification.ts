import type {Schemas} from './ApiTypes';
import {formatRank} from './Rank';

export type Notification = Schemas['Notification'];
export type NotificationPreferences = Schemas['NotificationPreferences'];

interface NotificationText {
    title: string;
    detail: string;
}

export function getNotificationText(notification: Notification): NotificationText {
    switch (notification.type) {
        case 'first_vote':
            return {title: `${notification.dish.title} got its first vote`, detail: 'See how it did'};
        case 'rank_change': {
            const {dish, competition, rank, previousRank} = notification;
            return {
                title: `${dish.title} ${rank < previousRank ? 'climbed' : 'slipped'} to ${formatRank(rank)}`,
                detail: `From ${formatRank(previousRank)} in ${competition.title}`,
            };
        }
        case 'new_follower':
            return {title: `${notification.actor.displayName} started following you`, detail: 'See their dishes'};
        case 'new_message':
            return {title: `${notification.actor.displayName} sent you a message`, detail: 'Read and reply'};
        case 'competition_opened':
            return {title: `${notification.competition.title} has started`, detail: 'See the theme and prize'};
        case 'competition_closed':
            return {title: `${notification.competition.title} has ended`, detail: 'See the final ranks'};
        case 'entry_disqualified':
            return {title: `${notification.dish.title} was disqualified`, detail: notification.competition.title};
        case 'dish_under_review':
            return {title: `${notification.dish.title} was hidden for review`, detail: 'Members reported it'};
        default:
            // A newer server can send a type that this version of the app does not know.
            notification satisfies never;
            return {title: 'You have a new notification', detail: 'Update Cloche to see it'};
    }
}

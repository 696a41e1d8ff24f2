import {DateTime} from 'luxon';

import type {Schemas} from './ApiTypes';
import {formatMovement} from './Rank';

export type Standing = Schemas['Standing'];
export type RankingsPage = Schemas['RankingsPage'];
export type LeagueType = Schemas['LeagueType'];
export type Leagues = Schemas['Leagues'];
export type RegionalLeague = Schemas['RegionalLeague'];
export type Season = Schemas['Season'];
export type DishRankings = Schemas['DishRankings'];
export type LeagueRank = Schemas['LeagueRank'];
export type RankingSubject = 'dish' | 'chef';

export function getStandingId({dish, chef}: Standing): string {
    return (dish ?? chef).id;
}

/** For screen readers. Example: "Rank 4, Mapo Tofu by wok_hei, rating 1751, up 3". */
export function describeStanding({rank, dish, chef, rating, movement, isFinal, isProvisional}: Standing): string {
    return [
        `Rank ${rank}`,
        dish ? `${dish.title} by ${chef.displayName}` : chef.displayName,
        `rating ${rating}`,
        isProvisional && 'provisional',
        !isFinal && formatMovement(movement),
    ]
        .filter(Boolean)
        .join(', ');
}

/** Examples: "79 days left", "Last day", "Final standings". */
export function describeSeasonStatus({endsAt, isFinal}: Season, now: DateTime = DateTime.now()): string {
    if (isFinal) {
        return 'Final standings';
    }
    const remainingDayCount = Math.ceil(DateTime.fromISO(endsAt).diff(now).as('days'));
    if (remainingDayCount <= 0) {
        return 'Season over';
    }
    return remainingDayCount === 1 ? 'Last day' : `${remainingDayCount} days left`;
}

import {DateTime} from 'luxon';

import {LOCALE} from '../utils/locale';
import type {Schemas} from './ApiTypes';

export type RankHistory = Schemas['RankHistoryPoint'][];

/** `x` runs from 0 (oldest week) to 1, and `y` from 0 (best rank) to 1. */
export interface RankChartLayout {
    points: {weekOf: string; x: number; y: number}[];
    ticks: {rank: number; y: number}[];
}

/** A week is named by its Monday in UTC, which is still Sunday in the Americas. Example: "Nov 23". */
export function formatWeek(weekOf: string): string {
    return DateTime.fromISO(weekOf, {zone: 'utc', locale: LOCALE}).toFormat('LLL d');
}

export function describeRankHistory(history: RankHistory): string {
    return history.flatMap(({weekOf, rank}) => (rank === null ? [] : `${formatWeek(weekOf)}: rank ${rank}`)).join(', ');
}

/** Weeks without a rank keep their position and get no point. */
export function calculateRankChartLayout(history: RankHistory): RankChartLayout {
    const ranks = history.flatMap(({rank}) => rank ?? []);
    const bestRank = Math.min(...ranks);
    const worstRank = Math.max(...ranks);
    const getY = (rank: number): number => (bestRank === worstRank ? 0.5 : (rank - bestRank) / (worstRank - bestRank));
    const tickRanks = ranks.length === 0 ? [] : [bestRank, Math.round((bestRank + worstRank) / 2), worstRank];

    return {
        points: history.flatMap(({weekOf, rank}, index) =>
            rank === null ? [] : {weekOf, x: index / (history.length - 1), y: getY(rank)},
        ),
        ticks: [...new Set(tickRanks)].map(rank => ({rank, y: getY(rank)})),
    };
}

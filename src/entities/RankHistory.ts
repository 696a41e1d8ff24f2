import {DateTime} from 'luxon';

import {LOCALE} from '../utils/locale';
import type {Schemas} from './ApiTypes';

export type RankHistory = Schemas['RankHistoryPoint'][];

/** `x` runs from 0 (oldest week) to 1 (now), and `y` from 0 (best rank) to 1. */
export interface RankChartLayout {
    points: {x: number; y: number}[];
    ticks: {rank: number; y: number}[];
}

export const LIVE_RANK_LABEL = 'This week';

/** A week is named by its Monday in UTC, which is still Sunday in the Americas. Example: "Nov 23". */
export function formatWeek(weekOf: string): string {
    return DateTime.fromISO(weekOf, {zone: 'utc', locale: LOCALE}).toFormat('LLL d');
}

export function describeRankHistory(history: RankHistory, liveRank: number): string {
    const weeks = history.flatMap(({weekOf, rank}) => (rank === null ? [] : `${formatWeek(weekOf)}: rank ${rank}`));
    return [...weeks, `${LIVE_RANK_LABEL}: rank ${liveRank}`].join(', ');
}

/** `liveRank` is the last point. Weeks without a rank keep their position and get no point. */
export function calculateRankChartLayout(history: RankHistory, liveRank: number): RankChartLayout {
    const series = [...history.map(({rank}) => rank), liveRank];
    const ranks = series.filter(rank => rank !== null);
    const bestRank = Math.min(...ranks);
    const worstRank = Math.max(...ranks);
    const getY = (rank: number): number => (bestRank === worstRank ? 0.5 : (rank - bestRank) / (worstRank - bestRank));
    const tickRanks = [bestRank, Math.round((bestRank + worstRank) / 2), worstRank];

    return {
        points: series.flatMap((rank, index) => (rank === null ? [] : {x: index / history.length, y: getY(rank)})),
        ticks: [...new Set(tickRanks)].map(rank => ({rank, y: getY(rank)})),
    };
}

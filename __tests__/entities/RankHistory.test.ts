import {Settings} from 'luxon';

import {calculateRankChartLayout, describeRankHistory, formatWeek} from '../../src/entities/RankHistory';

function createHistory(ranks: (number | null)[]) {
    return ranks.map((rank, index) => ({weekOf: new Date(Date.UTC(2026, 10, 23 + 7 * index)).toISOString(), rank}));
}

afterEach(() => {
    Settings.defaultZone = 'system';
});

test('gives a new dish one point, for its live rank', () => {
    expect(calculateRankChartLayout(createHistory([null, null]), 12)).toMatchObject({
        points: [{x: 1, y: 0.5}],
        ticks: [{rank: 12, y: 0.5}],
    });
});

test('puts the best rank at the top', () => {
    const {points} = calculateRankChartLayout(createHistory([30, 20]), 10);

    expect(points.map(({y}) => y)).toEqual([1, 0.5, 0]);
});

test('has no duplicate tick for adjacent ranks', () => {
    expect(calculateRankChartLayout(createHistory([2]), 1).ticks.map(({rank}) => rank)).toEqual([1, 2]);
});

test('describes the weeks with a rank, then the live rank', () => {
    expect(describeRankHistory(createHistory([9, null, 4]), 2)).toBe(
        'Nov 23: rank 9, Dec 7: rank 4, This week: rank 2',
    );
});

test('names a week by its Monday west of UTC', () => {
    Settings.defaultZone = 'America/Los_Angeles';

    expect(formatWeek('2026-11-23T00:00:00.000Z')).toBe('Nov 23');
});

import {DateTime} from 'luxon';

import {type Competition, formatCountdown} from '../../src/entities/Competition';

const DEADLINE = DateTime.fromISO('2030-05-20T12:00:00Z');
const COMPETITION = {state: 'open', entriesCloseAt: DEADLINE.toISO()} as Competition;

test.each([
    [{hours: 71}, 'Entries close in 2 days'],
    [{hours: 47}, 'Entries close in 47 hours'],
    [{minutes: 119}, 'Entries close in 1 hour'],
    [{minutes: 59}, 'Entries close in 59 minutes'],
    [{seconds: -5}, 'Entries close in a moment'],
])('formats a countdown of %j as "%s"', (remainingTime, expectedText) => {
    expect(formatCountdown(COMPETITION, DEADLINE.minus(remainingTime))).toBe(expectedText);
});

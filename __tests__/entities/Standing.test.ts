import {DateTime} from 'luxon';

import {describeSeasonStatus} from '../../src/entities/Standing';

const SEASON = {
    id: 'q1',
    name: 'Q1 2027',
    startsAt: '2027-01-01T00:00:00Z',
    endsAt: '2027-04-01T00:00:00Z',
    isFinal: false,
};

test.each([
    ['2027-03-29T12:00:00Z', '3 days left'],
    ['2027-03-31T12:00:00Z', 'Last day'],
    ['2027-04-01T00:00:00Z', 'Season over'],
])('describes a season that is not final at %s as "%s"', (now, expectedText) => {
    expect(describeSeasonStatus(SEASON, DateTime.fromISO(now))).toBe(expectedText);
});

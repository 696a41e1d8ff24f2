import {DateTime} from 'luxon';

import {formatMatchupDay} from '../../src/entities/History';

const NOW = DateTime.fromISO('2027-01-10T18:00:00', {zone: 'America/Los_Angeles'}) as DateTime<true>;

describe('formatMatchupDay', () => {
    test('shows an earlier day as a date', () => {
        expect(formatMatchupDay('2027-01-08', NOW)).toBe('Jan\u00a08');
    });

    test("shows a UTC day that is ahead of the device's date as today", () => {
        expect(formatMatchupDay('2027-01-11', NOW)).toBe('Today');
    });
});

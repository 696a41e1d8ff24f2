import {DateTime} from 'luxon';

import {formatRelativeTime, formatTime} from '../../src/utils/dates';

const NOW = DateTime.local(2027, 1, 20, 15, 30);

test.each([
    [{seconds: -30}, 'just now'],
    [{seconds: 59}, 'just now'],
    [{minutes: 4}, '4\u00a0min\u00a0ago'],
    [{minutes: 119}, '1\u00a0h\u00a0ago'],
    [{days: 6}, '6\u00a0d\u00a0ago'],
    [{days: 12}, 'Jan\u00a08'],
    [{days: 30}, 'Dec\u00a021,\u00a02026'],
])('formats an age of %j as "%s"', (age, expectedText) => {
    expect(formatRelativeTime(NOW.minus(age).toISO()!, NOW)).toBe(expectedText);
});

test("formats a time in the device's zone", () => {
    expect(formatTime(NOW.toUTC().toISO()!)).toBe('3:30 PM');
});

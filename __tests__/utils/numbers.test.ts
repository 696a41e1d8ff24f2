import {formatCount, formatLimitedCount} from '../../src/utils/numbers';

test.each([
    [0, '0 dishes'],
    [1, '1 dish'],
    [1204, '1,204 dishes'],
])('formats a count of %i as "%s"', (count, expectedText) => {
    expect(formatCount(count, 'dish', 'dishes')).toBe(expectedText);
});

test.each([
    [999, '999'],
    [1000, '1,000+'],
])('formats %i with a limit of 1000 as "%s"', (count, expectedText) => {
    expect(formatLimitedCount(count, 1000)).toBe(expectedText);
});

import {isReminderDue, isUpdateSuggested} from '../../src/entities/AppRelease';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

test.each([
    ['1.9.0', '1.10.0', true],
    ['1.10.0', '1.9.0', false],
    ['1.10.0', '1.10.0', false],
    ['1.0.0', null, false],
])('version %s with minimum %s has isUpdateSuggested %s', (appVersion, minimumSuggestedVersion, expected) => {
    const release = {minimumSuggestedVersion, iosStoreUrl: null, androidStoreUrl: null};

    expect(isUpdateSuggested(appVersion, release)).toBe(expected);
});

test.each([
    [WEEK_MS - 1, false],
    [WEEK_MS, true],
])('%i ms after the last reminder, isReminderDue is %s', (elapsedMs, expected) => {
    expect(isReminderDue(1000, 1000 + elapsedMs)).toBe(expected);
});

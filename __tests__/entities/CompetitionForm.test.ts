import {DateTime, Settings} from 'luxon';

import {ApiError} from '../../src/entities/ApiError';
import type {Competition} from '../../src/entities/Competition';
import {
    createDefaultValues,
    createRepeatedValues,
    getCompetitionErrors,
    toCompetitionInput,
    validateCompetition,
} from '../../src/entities/CompetitionForm';

const OREGON = {id: 'US.OR', name: 'Oregon', country: 'United States'};
const TEXTS = {title: 'Soup Week', theme: 'Anything in a bowl.', rules: '', prizeText: 'A ladle'};
const COMPETITION: Competition = {
    ...TEXTS,
    id: 'competition-1',
    scope: 'worldwide',
    regions: [],
    state: 'open',
    opensAt: '2030-10-28T16:00:00.000Z',
    entriesCloseAt: '2030-10-30T16:00:00.000Z',
    votingEndsAt: '2030-11-01T16:00:00.000Z',
    entryCount: 0,
    cover: null,
    refusalCode: null,
};

function createValues() {
    return {...createDefaultValues(DateTime.fromISO('2030-05-15T12:00')), ...TEXTS};
}

// Daylight saving time ends there on November 3, 2030.
beforeAll(() => {
    Settings.defaultZone = 'America/Los_Angeles';
});
afterAll(() => {
    Settings.defaultZone = 'system';
});

test('the default week keeps its local time across a daylight saving change', () => {
    expect(toCompetitionInput(createDefaultValues(DateTime.fromISO('2030-10-30T20:30')))).toMatchObject({
        opensAt: '2030-10-31T16:00:00.000Z',
        votingEndsAt: '2030-11-07T17:00:00.000Z',
    });
});

test.each([
    ['a running competition a week later, at the same local time', '2030-10-29', '2030-11-04T17:00:00.000Z'],
    ['an old competition in the first week that has not started', '2030-11-20', '2030-11-25T17:00:00.000Z'],
])('repeats %s', (_title, today, expectedStart) => {
    const values = createRepeatedValues(COMPETITION, DateTime.fromISO(today));

    expect(toCompetitionInput(values).opensAt).toBe(expectedStart);
});

test('accepts 48 local hours that a daylight saving change extends to 49', () => {
    const dates = {opensAt: DateTime.fromISO('2030-11-02T12:00'), votingEndsAt: DateTime.fromISO('2030-11-04T12:00')};

    expect(validateCompetition({...createValues(), ...dates})).toEqual({});
});

test('names each invalid field', () => {
    const errors = validateCompetition({...createValues(), title: '  ', rules: 'x'.repeat(1001), scope: 'regional'});

    expect(Object.keys(errors)).toEqual(['title', 'rules', 'regions']);
});

test('sends no regions for a worldwide competition', () => {
    expect(toCompetitionInput({...createValues(), regions: [OREGON]}).regionIds).toEqual([]);
});

test("puts the server's refusal on the field that caused it", () => {
    const errors = getCompetitionErrors(new ApiError('competition_region_conflict', 'refused'));

    expect(errors).toEqual({regions: expect.stringContaining('already entered')});
});

import {DateTime} from 'luxon';

import {hasErrorCode} from './ApiError';
import type {Competition, CompetitionInput, Region} from './Competition';
import {validateLength, validateRequiredText} from './TextValidation';
import {getErrorCodeMessage, getErrorMessage} from './ErrorMessage';

export const MAX_TEXT_LENGTHS = {title: 60, theme: 200, rules: 1000, prizeText: 120};
export const MAX_REGION_COUNT = 100;
const VOTING_PERIOD = {hours: 48};
const DEFAULT_START_HOUR = 9;

export interface CompetitionValues extends Pick<Competition, 'title' | 'theme' | 'rules' | 'prizeText' | 'scope'> {
    regions: Region[];
    opensAt: DateTime;
    votingEndsAt: DateTime;
}

/** The values as JSON, with the dates in ISO 8601. */
type SerializedValues = Pick<Competition, keyof CompetitionValues>;

export type CompetitionErrors = Partial<Record<keyof CompetitionValues | 'form', string>>;

const FIELD_BY_ERROR_CODE = [
    ['competition_start_conflict', 'opensAt'],
    ['competition_end_conflict', 'votingEndsAt'],
    ['competition_end_in_past', 'votingEndsAt'],
    ['competition_region_conflict', 'regions'],
] as const;

export function createDefaultValues(now: DateTime): CompetitionValues {
    const opensAt = now.plus({days: 1}).set({hour: DEFAULT_START_HOUR}).startOf('hour');
    return {
        title: '',
        theme: '',
        rules: '',
        prizeText: '',
        scope: 'worldwide',
        regions: [],
        opensAt,
        votingEndsAt: opensAt.plus({weeks: 1}),
    };
}

export function parseValues(competition: SerializedValues): CompetitionValues {
    const {title, theme, rules, prizeText, scope, regions} = competition;
    const dates = {
        opensAt: DateTime.fromISO(competition.opensAt),
        votingEndsAt: DateTime.fromISO(competition.votingEndsAt),
    };
    return {title, theme, rules, prizeText, scope, regions, ...dates};
}

export function serializeValues({opensAt, votingEndsAt, ...values}: CompetitionValues): SerializedValues {
    return {...values, opensAt: opensAt.toJSDate().toISOString(), votingEndsAt: votingEndsAt.toJSDate().toISOString()};
}

/** Moves both dates to the first later week that starts after `now`. Calendar weeks keep the local time of day. */
export function createRepeatedValues(competition: Competition, now: DateTime): CompetitionValues {
    const values = parseValues(competition);
    const weeks = Math.max(1, Math.floor(now.diff(values.opensAt, 'weeks').weeks) + 1);
    return {...values, opensAt: values.opensAt.plus({weeks}), votingEndsAt: values.votingEndsAt.plus({weeks})};
}

export function getEntriesCloseAt({votingEndsAt}: CompetitionValues): DateTime {
    return votingEndsAt.minus(VOTING_PERIOD);
}

export function validateCompetition(values: CompetitionValues): CompetitionErrors {
    const isRegionMissing = values.scope === 'regional' && values.regions.length === 0;
    const isTooShort = getEntriesCloseAt(values) <= values.opensAt;
    const errors: CompetitionErrors = {
        title: validateRequiredText(values.title, MAX_TEXT_LENGTHS.title, 'Give the competition a title.'),
        theme: validateRequiredText(values.theme, MAX_TEXT_LENGTHS.theme, 'Say what to cook.'),
        rules: validateLength(values.rules, MAX_TEXT_LENGTHS.rules),
        prizeText: validateRequiredText(
            values.prizeText,
            MAX_TEXT_LENGTHS.prizeText,
            'Name a prize. Bragging rights count.',
        ),
        regions: isRegionMissing ? 'Choose at least one region.' : undefined,
        votingEndsAt: isTooShort ? getErrorCodeMessage('competition_too_short') : undefined,
    };
    return Object.fromEntries(Object.entries(errors).filter(([, message]) => message !== undefined));
}

export function getCompetitionErrors(error: unknown): CompetitionErrors {
    const field = FIELD_BY_ERROR_CODE.find(([code]) => hasErrorCode(error, code))?.[1] ?? 'form';
    return {[field]: getErrorMessage(error)};
}

export function toCompetitionInput(values: CompetitionValues): CompetitionInput {
    const {regions, ...input} = serializeValues(values);
    return {...input, regionIds: input.scope === 'regional' ? regions.map(region => region.id) : []};
}

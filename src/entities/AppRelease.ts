import {compare} from 'compare-versions';

import type {Schemas} from './ApiTypes';

export type AppRelease = Schemas['AppRelease'];

const REMINDER_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

export function isUpdateSuggested(appVersion: string, {minimumSuggestedVersion}: AppRelease): boolean {
    return minimumSuggestedVersion !== null && compare(appVersion, minimumSuggestedVersion, '<');
}

export function isReminderDue(lastShownAtMs: number | null, nowMs: number): boolean {
    return lastShownAtMs === null || nowMs - lastShownAtMs >= REMINDER_INTERVAL_MS;
}

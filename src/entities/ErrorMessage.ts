import {ApiError, type ErrorCode} from './ApiError';
import {VIDEO_TOO_LONG_MESSAGE} from './VideoDuration';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGE_BY_ERROR_CODE: Record<ErrorCode, string> = {
    network_unavailable: "We couldn't reach Cloche. Check your connection and try again.",
    request_timeout: 'This is taking too long. Check your connection and try again.',
    unexpected_response: FALLBACK_MESSAGE,

    invalid_request: "Something in there doesn't look right. Check it and try again.",
    unauthenticated: 'Your session has ended. Please sign in again.',
    forbidden: "Your account can't do that.",
    not_found: "This isn't available anymore.",
    payload_too_large: "That's too large to send.",
    unsupported_media_type: "That kind of file isn't supported.",
    rate_limited: 'Too many tries in a row.',
    internal_error: 'Something went wrong on our side. Please try again.',
    service_unavailable: 'Cloche is unavailable right now. Please try again in a moment.',

    email_code_incorrect: "That code isn't right. Check the latest email and try again.",
    email_code_expired: 'That code no longer works. Send a new one.',
    mail_unavailable: "We couldn't send the email. Please try again in a moment.",
    account_suspended: "Your account is suspended, so you can't post, vote or send messages.",
    profile_incomplete: 'Finish setting up your profile first.',
    display_name_taken: 'That name is taken. Try another.',
    location_required: 'Add your city to your profile first.',

    upload_not_found: 'The upload expired. Try again to send it from the start.',
    upload_offset_mismatch: FALLBACK_MESSAGE,
    upload_incomplete: "The upload didn't finish. Please try again.",
    upload_already_used: FALLBACK_MESSAGE,
    upload_limit_reached: 'You have 10 unfinished uploads. Finish or discard a draft, or try again in an hour.',
    photo_too_large: 'Photos must be 25 MB or smaller.',
    video_too_large: 'Videos must be 300 MB or smaller.',
    media_too_many_pixels: 'That picture is over 100 megapixels. Choose a smaller one.',
    media_unsupported: "That file type isn't supported. Use a JPEG, PNG or WebP photo, or an MP4, MOV or WebM video.",
    media_corrupt: "That file is damaged, so we couldn't open it. Choose another.",
    video_too_long: VIDEO_TOO_LONG_MESSAGE,
    video_track_missing: 'That file has sound but no picture. Choose a video.',
    range_not_satisfiable: FALLBACK_MESSAGE,
    storage_unavailable: "We can't store photos and videos right now. Please try again in a few minutes.",
    video_unavailable: "We can't process videos right now. Please try again later.",

    case_already_resolved: 'These reports are already resolved.',
    matchup_unavailable: 'That pair is no longer available.',
    bookmark_limit_reached: 'Want to cook holds 200 dishes. Remove one to save another.',

    competition_unavailable: 'That competition was canceled.',
    competition_not_open: "This competition hasn't opened yet.",
    competition_entries_closed: 'Entries for this competition have closed.',
    competition_closed: 'This competition has ended, so its results are final.',
    competition_already_open: "This competition has opened, so it can't be canceled.",
    competition_too_short: 'The end must be more than 48 hours after the start.',
    competition_end_in_past: 'The end must be in the future.',
    competition_start_conflict: 'An entered dish was posted before that start. Choose an earlier one.',
    competition_end_conflict: 'With that end, entries would close before the latest one came in. Choose a later one.',
    competition_region_conflict: 'Cooks outside those regions have already entered. Keep their regions in the list.',
    entry_exists: "You already have a dish in this competition. It's one dish per cook.",
    entry_disqualified: 'Your entry in this competition was disqualified.',
    entry_record_locked: 'Your earlier entry has been judged, so only that dish can enter again.',
    entry_location_required: 'This competition is regional. Add your city to your profile to enter.',
    entry_region_ineligible: "This competition isn't open to your region.",
    entry_dish_too_old: 'This dish was posted before the competition opened.',
    entry_dish_unavailable: "This dish isn't live, so it can't enter.",
};

function describeDetails({code, details}: ApiError): string | undefined {
    if (code === 'account_suspended' && details?.reason) {
        return `Reason: ${details.reason}`;
    }
    if (code === 'rate_limited') {
        const minuteCount = Math.ceil((details?.retryAfterSeconds ?? 0) / 60);
        return minuteCount > 1 ? `Try again in ${minuteCount} minutes.` : 'Try again in a minute.';
    }
    return undefined;
}

export function getErrorCodeMessage(code: ErrorCode): string {
    // A newer server can send a code that this version of the app does not know.
    return MESSAGE_BY_ERROR_CODE[code] ?? FALLBACK_MESSAGE;
}

/** The text that the user sees for any error. */
export function getErrorMessage(error: unknown): string {
    if (!(error instanceof ApiError)) {
        return FALLBACK_MESSAGE;
    }
    return [getErrorCodeMessage(error.code), describeDetails(error)].filter(Boolean).join(' ');
}

/** Every error code of the API, with its HTTP status. The app maps each code to the text that the member sees. */
export const STATUS_BY_ERROR_CODE = {
    invalid_request: 400,
    unauthenticated: 401,
    forbidden: 403,
    not_found: 404,
    payload_too_large: 413,
    unsupported_media_type: 415,
    rate_limited: 429,
    internal_error: 500,
    service_unavailable: 503,

    email_code_incorrect: 400,
    email_code_expired: 400,
    mail_unavailable: 503,
    account_suspended: 403,
    profile_incomplete: 403,
    display_name_taken: 409,
    location_required: 409,

    upload_not_found: 404,
    upload_offset_mismatch: 409,
    upload_incomplete: 409,
    upload_already_used: 409,
    upload_limit_reached: 429,
    photo_too_large: 413,
    video_too_large: 413,
    media_too_many_pixels: 413,
    media_unsupported: 415,
    media_corrupt: 422,
    video_too_long: 422,
    video_track_missing: 422,
    range_not_satisfiable: 416,
    storage_unavailable: 503,
    video_unavailable: 503,

    matchup_unavailable: 409,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

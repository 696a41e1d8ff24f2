export const MAX_VIDEO_DURATION_SECONDS = 30;
export const VIDEO_TOO_LONG_MESSAGE = `Videos must be ${MAX_VIDEO_DURATION_SECONDS} seconds or shorter`;

/** Recorders overshoot their limit. The server allows the same tolerance. */
const TOLERANCE_SECONDS = 0.2;

/** An unknown duration passes, because the server measures every video. */
export function isVideoTooLong(durationSeconds: number | null): boolean {
    return durationSeconds !== null && durationSeconds > MAX_VIDEO_DURATION_SECONDS + TOLERANCE_SECONDS;
}

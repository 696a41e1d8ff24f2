import {DAY_MS, HOUR_MS} from '../common/time.js';

const MEGABYTE = 1024 * 1024;

export const MAX_UPLOAD_BYTES = {photo: 25 * MEGABYTE, video: 300 * MEGABYTE};
export const MAX_CHUNK_BYTES = 4 * MEGABYTE;
/** Each chunk is a stored object. The app needs 600 chunks for the largest video. */
export const MAX_CHUNK_COUNT = 5_000;
export const MAX_UNFINISHED_UPLOAD_COUNT = 10;
export const UPLOAD_LIFETIME_MS = 7 * DAY_MS;
/** From this age, an unfinished upload is evicted by a new one that would exceed `MAX_UNFINISHED_UPLOAD_COUNT`. */
export const MIN_EVICTED_UPLOAD_AGE_MS = HOUR_MS;
export const MAX_PIXEL_COUNT = 100_000_000;
/** Recorders that stop at 30 s overshoot by a few frames. */
export const MAX_VIDEO_DURATION_SEC = 30.2;

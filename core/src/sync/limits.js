import {DAY_MS, MINUTE_MS} from '../time.js';

export const REQUEST_TIMEOUT_MS = 8000;
export const SESSION_LIFETIME_MS = 30 * DAY_MS;
export const JOIN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_JOIN_FAILURES = 5;

/** Bounds of one pushed batch and of one pulled page. A single mutation may exceed the bytes. */
export const MAX_BATCH_MUTATIONS = 1000;
export const MAX_BATCH_BYTES = 3_000_000;

export const MAX_SYNC_BODY_BYTES = 16_000_000;
export const MAX_MAIL_BODY_BYTES = 10_000_000;
export const MAX_SMALL_BODY_BYTES = 10_000;

export const MAX_MAILS_PER_MINUTE = 20;
export const MAX_LISTED_REJECTIONS = 200;

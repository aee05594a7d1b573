import {HOUR_MS} from '@tillwell/core';

/** A row dated further ahead than this comes from a register with a wrong clock. */
export const CLOCK_TOLERANCE_MS = HOUR_MS;

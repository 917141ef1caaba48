export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const BYTES_PER_MEGABYTE = 1_000_000;

export const RADIANS_PER_DEGREE = Math.PI / 180;

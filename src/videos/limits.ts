export const MAX_VIDEO_DURATION_MS = 600_000;

/** Left free for the database and the system. Android also counts reserved space as free. */
export const FREE_SPACE_MARGIN_BYTES = 200e6;

/** The days, today included, in which a positive log counts as recent praise. */
export const PRAISE_WINDOW_DAYS = 14;

/** A positive log given to more students than this at once is not personal praise. */
export const MAX_PRAISE_BATCH_SIZE = 6;

export const CODE_MINUTES = 10;

/** Counted from the last use. */
export const SESSION_DAYS = 90;

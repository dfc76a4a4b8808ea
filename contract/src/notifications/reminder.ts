/** The hour at which a follow-up step's reminder fires on its due date. */
export const REMINDER_HOUR = 10

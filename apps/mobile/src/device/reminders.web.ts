export const reminders = null;

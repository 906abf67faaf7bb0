export { calendarFor } from './calendar';
export { comingDeferral, type Deferral } from './coming-deferral';
export { fireTime, type FireTime } from './deferral';
export type { PlannedReminder } from './occurrence';
export { MAX_SCHEDULED, planReminders, type ReminderSources } from './plan';
export { nextReminders, type NextReminder } from './sankalp-reminders';

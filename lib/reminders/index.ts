export { calendarFor } from './calendar';
export { comingDeferral, type Deferral } from './coming-deferral';
export type { PlannedReminder } from './occurrence';
export { planReminders } from './plan';
export { nextReminders, type NextReminder } from './sankalp-reminders';

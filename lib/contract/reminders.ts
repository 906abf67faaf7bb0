import { z } from 'zod';
import { idSchema, instantSchema, slugSchema } from './fields';

/** What a device reports once it has scheduled a session's next reminder, or failed to. */
export const reminderReportSchema = z.object({
  sessionId: idSchema,
  /** Null while nothing is to fire, as for a paused sankalp. */
  nextFireAt: instantSchema.nullable(),
  deferredFromRahuKaal: z.boolean(),
  pushTicketId: z.string().max(200).nullable(),
});
export type ReminderReport = z.infer<typeof reminderReportSchema>;

/** One for each session whose `remind` is on. It comes and goes with its sankalp. */
export const reminderSchema = reminderReportSchema.extend({ id: idSchema, sankalpId: idSchema });
export type Reminder = z.infer<typeof reminderSchema>;

/** The switch on an observance. The later `updatedAt` wins, so a switch turned off is kept. */
export const festivalReminderSchema = z.object({
  festivalId: slugSchema,
  enabled: z.boolean(),
  updatedAt: instantSchema,
});
export type FestivalReminder = z.infer<typeof festivalReminderSchema>;

import { z } from 'zod';
import { sankalpSchema } from '@/lib/sankalp/schema';
import { LIMITS } from './limits';
import { profileSchema, readingPositionSchema } from './profile';
import { recitationBatchSchema, recitationReplySchema, streakSchema } from './recitations';
import { festivalReminderSchema, reminderReportSchema, reminderSchema } from './reminders';
import type { Route } from './route';

const remindersReply = z.object({ reminders: z.array(reminderSchema) });

/** Each PUT may be repeated safely, and replies with the copy that won, which may be another device's. */
export const practiceRoutes = {
  getProfile: {
    method: 'GET',
    path: '/api/profile',
    access: 'user',
    summary: 'The profile, or null before the first write',
    reply: z.object({ profile: profileSchema.nullable() }),
  },
  putProfile: {
    method: 'PUT',
    path: '/api/profile',
    access: 'user',
    summary: 'Write the profile; the later edit wins',
    body: profileSchema,
    reply: z.object({ profile: profileSchema }),
  },
  listSankalps: {
    method: 'GET',
    path: '/api/sankalps',
    access: 'user',
    summary: 'Every sankalp with its sessions, deleted ones included',
    reply: z.object({ sankalps: z.array(sankalpSchema) }),
  },
  putSankalp: {
    method: 'PUT',
    path: '/api/sankalps',
    access: 'user',
    summary: 'Create, edit or delete a sankalp; the later edit wins, and deletion wins over all',
    body: sankalpSchema,
    reply: z.object({ sankalp: sankalpSchema }),
  },
  postRecitations: {
    method: 'POST',
    path: '/api/recitations',
    access: 'user',
    summary: 'Store recitations and undos, and get the tallies changed since the cursor',
    body: recitationBatchSchema,
    reply: recitationReplySchema,
  },
  listStreaks: {
    method: 'GET',
    path: '/api/streaks',
    access: 'user',
    summary: "Each sankalp's streak as of now, in the profile's city",
    reply: z.object({ streaks: z.array(streakSchema) }),
  },
  listReadingPositions: {
    method: 'GET',
    path: '/api/reading-positions',
    access: 'user',
    summary: 'The position in each text',
    reply: z.object({ positions: z.array(readingPositionSchema) }),
  },
  putReadingPosition: {
    method: 'PUT',
    path: '/api/reading-positions',
    access: 'user',
    summary: 'Write the position in one text; the latest move wins',
    body: readingPositionSchema,
    reply: z.object({ position: readingPositionSchema }),
  },
  listReminders: {
    method: 'GET',
    path: '/api/reminders',
    access: 'user',
    summary: "Each session's reminder, with its next time as of now",
    reply: remindersReply,
  },
  putReminders: {
    method: 'PUT',
    path: '/api/reminders',
    access: 'user',
    summary: 'Report scheduled reminders and their tickets; one for an unknown session is ignored',
    body: z.object({ reminders: z.array(reminderReportSchema).max(LIMITS.batchItems, 'batch_too_large') }),
    reply: remindersReply,
  },
  listFestivalReminders: {
    method: 'GET',
    path: '/api/festival-reminders',
    access: 'user',
    summary: 'Every festival reminder switch that was ever set',
    reply: z.object({ festivalReminders: z.array(festivalReminderSchema) }),
  },
  putFestivalReminder: {
    method: 'PUT',
    path: '/api/festival-reminders',
    access: 'user',
    summary: 'Set the switch of one observance; the later edit wins',
    body: festivalReminderSchema,
    reply: z.object({ festivalReminder: festivalReminderSchema }),
  },
} as const satisfies Record<string, Route>;

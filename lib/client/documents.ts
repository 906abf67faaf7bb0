import type { z } from 'zod';
import {
  festivalReminderSchema,
  profileSchema,
  readingPositionSchema,
  type FestivalReminder,
  type Profile,
  type ReadingPosition,
} from '@/lib/contract';
import { sankalpSchema, winningSankalp, type Sankalp } from '@/lib/sankalp';
import type { Api } from './api';

/** What travels whole between devices, the later edit winning. */
export interface Documents {
  sankalp: Sankalp;
  profile: Profile;
  festivalReminder: FestivalReminder;
  position: ReadingPosition;
}
export type DocumentKind = keyof Documents;

interface DocumentType<Value> {
  schema: z.ZodType<Value>;
  idOf(value: Value): string;
  winner(ours: Value, theirs: Value): Value;
  /** Resolves to the copy that won on the server. */
  put(api: Api, body: Value): Promise<Value>;
  list(api: Api): Promise<Value[]>;
}

function later<Value extends { updatedAt: string }>(ours: Value, theirs: Value): Value {
  return Date.parse(ours.updatedAt) > Date.parse(theirs.updatedAt) ? ours : theirs;
}

export const DOCUMENTS: { [Kind in DocumentKind]: DocumentType<Documents[Kind]> } = {
  sankalp: {
    schema: sankalpSchema,
    idOf: (sankalp) => sankalp.id,
    winner: winningSankalp,
    put: async (api, body) => (await api('putSankalp', { body })).sankalp,
    list: async (api) => (await api('listSankalps')).sankalps,
  },
  profile: {
    schema: profileSchema,
    idOf: () => 'own',
    winner: later,
    put: async (api, body) => (await api('putProfile', { body })).profile,
    list: (api) => api('getProfile').then(({ profile }) => (profile ? [profile] : [])),
  },
  festivalReminder: {
    schema: festivalReminderSchema,
    idOf: (reminder) => reminder.festivalId,
    winner: later,
    put: async (api, body) => (await api('putFestivalReminder', { body })).festivalReminder,
    list: async (api) => (await api('listFestivalReminders')).festivalReminders,
  },
  position: {
    schema: readingPositionSchema,
    idOf: (position) => position.textId,
    winner: later,
    put: async (api, body) => (await api('putReadingPosition', { body })).position,
    list: async (api) => (await api('listReadingPositions')).positions,
  },
};

export const DOCUMENT_KINDS = Object.keys(DOCUMENTS) as DocumentKind[];

/** The winning copy of each id; of two that tie, the later in the list. */
export function winners<Kind extends DocumentKind>(
  kind: Kind,
  copies: readonly Documents[Kind][],
): Documents[Kind][] {
  const { idOf, winner } = DOCUMENTS[kind];
  const byId = new Map<string, Documents[Kind]>();
  for (const copy of copies) {
    const earlier = byId.get(idOf(copy));
    byId.set(idOf(copy), earlier ? winner(earlier, copy) : copy);
  }
  return [...byId.values()];
}

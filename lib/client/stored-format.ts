import { z } from 'zod';
import { apiErrorSchema, recitationSchema, type Recitation } from '@/lib/contract';
import type { Counts, PeriodKey } from '@/lib/sankalp';
import { DOCUMENT_KINDS, DOCUMENTS, type DocumentKind, type Documents } from './documents';

/** The owner of what is saved while nobody is signed in. Nothing of it is ever sent. */
export const GUEST = 'guest';

/** Every key of one user, in any version of the format, starts with this. */
export const ownerPrefix = (userId: string): string => `user:${userId}:`;
export const keyPrefix = (userId: string): string => `${ownerPrefix(userId)}v1:`;

/**
 * An unsent item has a key of its own and is never rewritten, so a second tab cannot overwrite it and a
 * damaged value costs nothing else. An undo holds the recitation that it takes back.
 */
export type CountItem = { name: string; kind: 'recitation' | 'undo'; value: Recitation };
export type Edit<Kind extends DocumentKind = DocumentKind> = {
  name: string;
  kind: Kind;
  value: Documents[Kind];
};

export const countName = (kind: CountItem['kind'], id: string): string => `out:${kind}:${id}`;
export const editName = <Kind extends DocumentKind>(kind: Kind, value: Documents[Kind]): string =>
  `out:${kind}:${DOCUMENTS[kind].idOf(value)}:${value.updatedAt}`;
export const copiesName = (kind: DocumentKind): string => `copies:${kind}`;

/** The kind of the unsent item with this name, or null for any other name. */
export const outboxKind = (name: string): string | null =>
  name.startsWith('out:') ? (name.split(':')[1] ?? '') : null;

const isRecordOf =
  (isValue: (value: unknown) => boolean) =>
  (record: unknown): boolean =>
    typeof record === 'object' && record !== null && Object.values(record).every(isValue);

/** Everything that the server has acknowledged. It is one value, so that it changes in one write. */
const ledgerSchema = z.object({
  cursor: z.int().min(0),
  /** By sankalp id. Checked by hand: a schema would copy years of tallies on each read. */
  counts: z.custom<Record<string, Counts>>(isRecordOf(isRecordOf(isRecordOf(Number.isInteger)))),
  /** Names of items that `counts` includes, but whose keys may have outlived a kill. */
  settled: z.array(z.string()),
  /** This device's latest recitations among `counts`, oldest first, for Undo. */
  recent: z.array(recitationSchema).optional(),
});
export type Ledger = z.infer<typeof ledgerSchema>;
export const EMPTY_LEDGER: Ledger = { cursor: 0, counts: {}, settled: [] };

const refusalSchema = z.object({
  error: apiErrorSchema,
  /** The whole request was refused, which leaves open whether an earlier one stored the item. */
  wholeBatch: z.boolean(),
});
export type Refusal = z.infer<typeof refusalSchema>;
/** By the name of the item. */
export type Refusals = Record<string, Refusal>;

/** The latest period in which each sankalp was blessed on this device. */
export type Blessed = Record<string, PeriodKey>;

const SCHEMAS: Record<string, z.ZodType> = {
  ledger: ledgerSchema,
  refusals: z.record(z.string(), refusalSchema),
  blessed: z.record(z.string(), z.string()),
  'out:recitation': recitationSchema,
  'out:undo': recitationSchema,
};
for (const kind of DOCUMENT_KINDS) {
  SCHEMAS[`out:${kind}`] = DOCUMENTS[kind].schema;
  SCHEMAS[copiesName(kind)] = z.array(DOCUMENTS[kind].schema);
}

/** The value saved under a name, or undefined if it is damaged. */
export function decode(name: string, text: string): unknown {
  const kind = outboxKind(name);
  try {
    return SCHEMAS[kind === null ? name : `out:${kind}`]?.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

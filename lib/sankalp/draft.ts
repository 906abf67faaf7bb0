import { latinDigits } from '@/lib/time';
import { newSankalp, withTerms, type SankalpTerms } from './edit';
import type { PracticeCalendar } from './period';
import type { Schedule } from './period-key';
import { sankalpSchema, type CountUnit, type Sankalp, type SankalpSession, type SessionSlot } from './schema';
import { draftErrors, type DraftErrors } from './draft-errors';

export interface SessionDraft {
  /** As typed: "108" or "१०८". */
  count: string;
  /** 24-hour "HH:mm". */
  time: string;
  remind: boolean;
}

/** The form's fields. Those that the chosen cadence hides are kept, and ignored on saving. */
export interface SankalpDraft extends Schedule, Record<SessionSlot, SessionDraft> {
  name: string;
  textId: string | null;
  unit: CountUnit;
  /** Daily only: `morning` and `evening` stand in for `single`. */
  split: boolean;
}

export type DraftResult = { ok: true; sankalp: Sankalp } | { ok: false; errors: DraftErrors };

export interface DraftContext {
  /** The sankalp being edited, or null for a new one. */
  existing: Sankalp | null;
  now: number;
  calendar: PracticeCalendar;
  newId: () => string;
}

export const EMPTY_DRAFT: SankalpDraft = {
  name: '',
  textId: null,
  unit: 'reading',
  cadence: 'daily',
  weekday: null,
  tithi: null,
  paksha: 'shukla',
  split: false,
  single: { count: '1', time: '06:00', remind: false },
  morning: { count: '1', time: '06:00', remind: false },
  evening: { count: '1', time: '18:30', remind: false },
};

/** A typed whole number, in Latin or Devanagari digits, with or without "1,008" grouping; else null. */
export function parseCount(typed: string): number | null {
  const digits = latinDigits(typed)
    .trim()
    .replace(/,(?=(\d\d,)*\d{3}$)/g, '');
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}

export function draftOf(sankalp: Sankalp): SankalpDraft {
  const { name, textId, unit, cadence, weekday, tithi, paksha, sessions } = sankalp;
  const draft = { ...EMPTY_DRAFT, name, textId, unit, cadence, weekday, tithi, split: sessions.length > 1 };
  for (const { slot, count, reminderTime, remind } of sessions) {
    draft[slot] = { count: String(count), time: reminderTime, remind };
  }
  if (draft.split) draft.single = { ...draft.morning, count: String(sankalp.goal) };
  return { ...draft, paksha: paksha ?? draft.paksha };
}

export function slotsOf(draft: SankalpDraft): SessionSlot[] {
  return draft.cadence === 'daily' && draft.split ? ['morning', 'evening'] : ['single'];
}

/** The sum of the sessions' counts, as far as they are typed. */
export function goalOf(draft: SankalpDraft): number {
  return slotsOf(draft).reduce((sum, slot) => sum + (parseCount(draft[slot].count) ?? 0), 0);
}

/** Splits or joins the day's sessions, keeping the goal where it can. The morning takes the odd one. */
export function withSplit(draft: SankalpDraft, split: boolean): SankalpDraft {
  const goal = goalOf(draft);
  const next = { ...draft, split };
  if (goal === goalOf(next) || goal < 2) return next;
  const counting = (slot: SessionSlot, count: number): SessionDraft => ({
    ...draft[slot],
    count: String(count),
  });
  if (split) {
    return {
      ...next,
      morning: counting('morning', Math.ceil(goal / 2)),
      evening: counting('evening', Math.floor(goal / 2)),
    };
  }
  // Two sessions of one are only what splitting a goal of one gave.
  return goal === 2 && goalOf(next) === 1 ? next : { ...next, single: counting('single', goal) };
}

function termsOf(draft: SankalpDraft, { existing, newId }: DraftContext): SankalpTerms {
  // Ids go by position, so today's count stays with the morning when a sankalp is split or joined.
  const sessions = slotsOf(draft).map((slot, index): SankalpSession => ({
    id: existing?.sessions[index]?.id ?? newId(),
    slot,
    count: parseCount(draft[slot].count) ?? 0,
    reminderTime: draft[slot].time,
    remind: draft[slot].remind,
  }));
  const { name, unit, cadence } = draft;
  return {
    name: name.replace(/\s+/g, ' '),
    textId: draft.textId ?? '',
    unit,
    cadence,
    weekday: cadence === 'weekly' ? draft.weekday : null,
    tithi: cadence === 'monthly' ? draft.tithi : null,
    paksha: cadence === 'monthly' ? draft.paksha : null,
    goal: goalOf(draft),
    sessions,
  };
}

/** Checks a draft with the schema that the server uses, and gives the sankalp to save or every field's error. */
export function sankalpFromDraft(draft: SankalpDraft, context: DraftContext): DraftResult {
  const { existing, now, calendar, newId } = context;
  const terms = termsOf(draft, context);
  // Periods need a real tithi, so a wrong one is put back after dating, for the schema to refuse.
  const datable = sankalpSchema.shape.tithi.unwrap().safeParse(terms.tithi).success
    ? terms
    : { ...terms, tithi: 1 };
  const dated = existing
    ? withTerms(existing, datable, now, calendar)
    : newSankalp(newId(), datable, now, calendar);
  const parsed = sankalpSchema.safeParse({ ...dated, tithi: terms.tithi });
  if (parsed.success) return { ok: true, sankalp: parsed.data };
  const issues = parsed.error.issues.map(({ path, message }) => ({ field: path.join('.'), reason: message }));
  return { ok: false, errors: draftErrors(issues, terms.sessions.length > 1) };
}

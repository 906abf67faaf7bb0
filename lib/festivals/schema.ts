import { z } from 'zod';
import { BREAK_RULES, MASAS, NAKSHATRAS, PAKSHAS, RASHIS, TRADITIONS, WEEKDAYS, WINDOWS } from './terms';

// Rules are strict objects: a misspelt key must fail, because ignoring it would give a wrong date.

const id = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const words = z.string().min(1);
const bilingual = z.object({ en: words, hi: words }).catchall(words);
const muhurtas = z.number().min(0).max(15);

const bySunrise = z.strictObject({
  by: z.literal('sunrise'),
  /** Which day to take when two sunrises fall in the tithi; the first unless given. */
  both: z.enum(['first', 'second']).optional(),
  /** The tithi must last this long after that sunrise, or the day before is taken. */
  lastsMuhurtas: muhurtas.optional(),
});

const byWindow = z.strictObject({
  by: z.literal('window'),
  window: z.enum(WINDOWS),
  /** Moves the window later; muhurtas are those of the night. */
  after: z
    .union([z.strictObject({ minutes: z.number().min(0).max(240) }), z.strictObject({ muhurtas })])
    .optional(),
  both: z.enum(['first', 'second', 'more', 'more_or_second']),
  neither: z.enum(['earlier', 'later']),
});

const byEkadashi = z.strictObject({
  by: z.literal('ekadashi'),
  /** Left out, the rule follows the user's tradition. */
  reckoning: z.enum(TRADITIONS).optional(),
});

const move = z.discriminatedUnion('for', [
  z.strictObject({ for: z.literal('bhadra') }),
  z.strictObject({ for: z.literal('nakshatra'), nakshatra: z.enum(NAKSHATRAS), lastsMuhurtas: muhurtas }),
  z.strictObject({ for: z.literal('weekday'), onOrBefore: z.enum(WEEKDAYS) }),
]);

const tithiRule = z.strictObject({
  type: z.literal('tithi'),
  /** Amanta. Left out, the observance comes every month. */
  masa: z.enum(MASAS).optional(),
  /** Left out, the observance comes in both fortnights. */
  paksha: z.enum(PAKSHAS).optional(),
  tithi: z.int().min(1).max(15),
  /** Keep it in the adhika month, in a year that doubles its month. */
  inAdhika: z.boolean().optional(),
  sunIn: z.enum(RASHIS).optional(),
  day: z.discriminatedUnion('by', [bySunrise, byWindow, byEkadashi]),
  move: move.optional(),
  /** The time of worship, where it is not the deciding window. */
  puja: z.enum(WINDOWS).optional(),
  /** The rite waits until Bhadra, the first half of Purnima, is over. */
  afterBhadra: z.boolean().optional(),
});

const nakshatraRule = z.strictObject({
  type: z.literal('nakshatra'),
  nakshatra: z.enum(NAKSHATRAS),
  sunIn: z.enum(RASHIS),
  day: z.discriminatedUnion('by', [bySunrise, byWindow]),
});

const ingressRule = z.strictObject({
  type: z.literal('ingress'),
  /** Left out, every sign counts. */
  rashi: z.enum(RASHIS).optional(),
  day: z.enum(['sankranti', 'before_sunset', 'next_sunrise', 'next_date']),
});

const relativeRule = z.strictObject({
  type: z.literal('relative'),
  festival: id,
  days: z.int().min(-15).max(15),
});

export const ruleSchema = z.discriminatedUnion('type', [tithiRule, nakshatraRule, ingressRule, relativeRule]);

export const descriptionSchema = z.object({
  meaning: bilingual,
  practice: bilingual,
  breakNote: bilingual.optional(),
});

/** One row of the Festival table. Optional columns may be null or absent. */
export const festivalSchema = z
  .object({
    id,
    name: bilingual,
    kind: z.enum(['festival', 'vrat']),
    rule: ruleSchema,
    isFast: z.boolean(),
    breakRule: z.enum(BREAK_RULES).nullish(),
    /** A fast starts at sunrise unless this says otherwise. */
    fastFrom: z.enum(['sunrise', 'previous_sunset']).nullish(),
    /** Only followers of this tradition see it; everyone, if left out. */
    tradition: z.enum(TRADITIONS).nullish(),
    /** Monthly twins that the list hides on this festival's day. */
    hides: z.array(id).nullish(),
    /** A name per occurrence, keyed `chaitra-shukla`, `adhika-krishna` or `makara`; or the id of the row that has them. */
    ownNames: z.union([z.record(z.string(), bilingual), id]).nullish(),
    picture: id,
    artworkUrl: z.url({ protocol: /^https?$/ }).nullish(),
    textId: id.nullish(),
    description: descriptionSchema.nullish(),
  })
  .refine((row) => row.isFast === Boolean(row.breakRule), {
    path: ['breakRule'],
    message: 'A fast needs a break rule, and only a fast has one',
  });

export type Festival = z.infer<typeof festivalSchema>;
export type FestivalDescription = z.infer<typeof descriptionSchema>;
export type Bilingual = z.infer<typeof bilingual>;
export type Rule = z.infer<typeof ruleSchema>;
export type TithiRule = z.infer<typeof tithiRule>;
export type NakshatraRule = z.infer<typeof nakshatraRule>;
export type IngressRule = z.infer<typeof ingressRule>;
export type SunriseChoice = z.infer<typeof bySunrise>;
export type WindowChoice = z.infer<typeof byWindow>;
export type Move = z.infer<typeof move>;

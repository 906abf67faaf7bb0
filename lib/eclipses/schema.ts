import { z } from 'zod';

const ECLIPSE_KINDS = ['solar', 'lunar'] as const;
const ECLIPSE_TYPES = ['penumbral', 'partial', 'annular', 'total'] as const;

/** One row of the Eclipse table: only what is the same everywhere on Earth. */
export const eclipseSchema = z.object({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  kind: z.enum(ECLIPSE_KINDS),
  /** At its greatest, anywhere. A hybrid eclipse counts as what it is at that moment. */
  type: z.enum(ECLIPSE_TYPES),
  /** The UTC date of greatest eclipse. */
  date: z.iso.date(),
});

export type Eclipse = z.infer<typeof eclipseSchema>;
export type EclipseType = Eclipse['type'];

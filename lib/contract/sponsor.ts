import { z } from 'zod';
import { slugSchema } from './fields';

const wording = (max: number) => z.object({ en: z.string().min(1).max(max), hi: z.string().min(1).max(max) });

/** A card of words and a link. It has no picture, so showing it contacts nobody. */
export const sponsorSchema = z.object({
  id: slugSchema,
  title: wording(60),
  body: wording(160),
  url: z.string().regex(/^https:\/\/\S+$/),
});
export type Sponsor = z.infer<typeof sponsorSchema>;

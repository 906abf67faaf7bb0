import { z } from 'zod';
import { eclipseSchema } from '@/lib/eclipses/schema';
import { festivalSchema } from '@/lib/festivals/schema';
import { catalogueEntrySchema, chapterSchema } from '@/lib/library/schema';
import { slugSchema } from './fields';
import type { Route } from './route';
import { sponsorSchema } from './sponsor';

/** 0 for a row as the release ships it. Each edit raises it; an edit to a line raises its text's. */
const revision = z.int().min(0);

/** `edited=true` leaves out the rows at revision 0, which the app bundles. */
const listQuery = z.object({ edited: z.enum(['true', 'false']).optional() });

/** Ids of shipped rows that an editor has deleted. The app hides its bundled copy of them. */
const withdrawn = z.array(z.string());

const publishedTextSchema = catalogueEntrySchema.extend({ revision });
const publishedChapterSchema = chapterSchema.extend({ revision });
export const publishedFestivalSchema = festivalSchema.safeExtend({ revision });
export const publishedEclipseSchema = eclipseSchema.extend({ revision });
export type PublishedText = z.infer<typeof publishedTextSchema>;
export type PublishedChapter = z.infer<typeof publishedChapterSchema>;

export const contentRoutes = {
  listTexts: {
    method: 'GET',
    path: '/api/texts',
    access: 'public',
    summary: 'The catalogue of texts',
    query: listQuery,
    reply: z.object({ texts: z.array(publishedTextSchema), withdrawn }),
  },
  getChapter: {
    method: 'GET',
    path: '/api/texts/:textId/chapters/:chapter',
    access: 'public',
    summary: 'The lines of one chapter, counted from 1; a short text has one',
    params: z.object({ textId: slugSchema, chapter: z.string().regex(/^\d{1,5}$/) }),
    reply: z.object({ chapter: publishedChapterSchema }),
  },
  listFestivals: {
    method: 'GET',
    path: '/api/festivals',
    access: 'public',
    summary: 'Festival and vrat rules',
    query: listQuery,
    reply: z.object({ festivals: z.array(publishedFestivalSchema), withdrawn }),
  },
  listEclipses: {
    method: 'GET',
    path: '/api/eclipses',
    access: 'public',
    summary: 'Eclipses, without what depends on the place',
    query: listQuery,
    reply: z.object({ eclipses: z.array(publishedEclipseSchema), withdrawn }),
  },
  listSponsors: {
    method: 'GET',
    path: '/api/sponsors',
    access: 'public',
    summary: 'Sponsor cards that are running now, newest first',
    reply: z.object({ sponsors: z.array(sponsorSchema) }),
  },
  getCapabilities: {
    method: 'GET',
    path: '/api/capabilities',
    access: 'public',
    summary: 'The optional features that this server has',
    reply: z.object({ passwordReset: z.boolean() }),
  },
  getHealth: {
    method: 'GET',
    path: '/api/health',
    access: 'public',
    summary: '200 while the database answers, else 503',
    reply: z.object({ status: z.literal('ok') }),
  },
} as const satisfies Record<string, Route>;

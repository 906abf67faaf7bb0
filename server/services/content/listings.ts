import { and, desc, gt, isNull, lte, or } from 'drizzle-orm';
import {
  publishedEclipseSchema,
  publishedFestivalSchema,
  sponsorSchema,
  type ReplyOf,
  type Sponsor,
} from '@/lib/contract';
import { eclipse, festival, sponsor } from '../../db/schema';
import type { Services } from '../services';
import { editedIf, ifSound, withdrawnIds } from './rows';

export async function listFestivals(
  { db, log }: Services,
  editedOnly: boolean,
): Promise<ReplyOf<'listFestivals'>> {
  const rows = await db.select().from(festival).where(editedIf(editedOnly, festival)).orderBy(festival.id);
  return {
    festivals: rows.flatMap((row) => ifSound(publishedFestivalSchema, row, `festival ${row.id}`, log)),
    withdrawn: await withdrawnIds(db, festival),
  };
}

export async function listEclipses(
  { db, log }: Services,
  editedOnly: boolean,
): Promise<ReplyOf<'listEclipses'>> {
  const rows = await db.select().from(eclipse).where(editedIf(editedOnly, eclipse)).orderBy(eclipse.date);
  return {
    eclipses: rows.flatMap((row) => ifSound(publishedEclipseSchema, row, `eclipse ${row.id}`, log)),
    withdrawn: await withdrawnIds(db, eclipse),
  };
}

export async function listSponsors({ db, log, clock }: Services): Promise<Sponsor[]> {
  const now = new Date(clock());
  const rows = await db
    .select()
    .from(sponsor)
    .where(and(lte(sponsor.startsAt, now), or(isNull(sponsor.endsAt), gt(sponsor.endsAt, now))))
    .orderBy(desc(sponsor.startsAt), sponsor.id);
  return rows.flatMap((row) => ifSound(sponsorSchema, row, `sponsor ${row.id}`, log));
}

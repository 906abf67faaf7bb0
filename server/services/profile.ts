import { eq } from 'drizzle-orm';
import type { Profile } from '@/lib/contract';
import type { Db } from '../db/database';
import { userProfile } from '../db/schema';
import { asUser } from './as-user';
import { isLater } from './later-edit';

export async function readProfile(db: Db, userId: string): Promise<Profile | null> {
  const [row] = await db.select().from(userProfile).where(eq(userProfile.userId, userId));
  if (!row) return null;
  const {
    uiLanguage,
    contentLanguage,
    monthSystem,
    ekadashiTradition,
    updatedAt,
    region,
    country,
    lat,
    lon,
  } = row;
  const city = { id: row.cityId, name: row.cityName, region, country, lat, lon, tz: row.tzName };
  return { uiLanguage, contentLanguage, monthSystem, ekadashiTradition, city, updatedAt };
}

export function saveProfile(db: Db, userId: string, profile: Profile): Promise<Profile> {
  return asUser(db, userId, async (tx) => {
    const stored = await readProfile(tx, userId);
    if (stored && !isLater(profile, stored)) return stored;

    const {
      city: { id, name, tz, ...place },
      ...choices
    } = profile;
    const row = { ...choices, ...place, cityId: id, cityName: name, tzName: tz };
    await tx
      .insert(userProfile)
      .values({ ...row, userId })
      .onConflictDoUpdate({ target: userProfile.userId, set: row });
    return profile;
  });
}

import { karanaNameNumber, pakshaTithiOf, type Paksha } from '@/lib/panchang';
import { translationOf, type Localized } from './languages';

/** One file of `content/names`. */
export interface NameTable {
  /** 1 to 14, then Purnima and Amavasya. */
  tithi: string[];
  nakshatra: string[];
  yoga: string[];
  /** The seven movable karanas from Bava, then Shakuni, Chatushpada, Naga and Kimstughna. */
  karana: string[];
  /** Sunday first. */
  vara: string[];
  /** Chaitra first. */
  masa: string[];
  /** An added month, with `{masa}` where its name goes. */
  adhika: string;
  paksha: { shukla: string; krishna: string };
  /** Mesha first. */
  rashi: string[];
  muhurat: Record<string, string>;
  /** By festival id. English and Hindi names are in the festival's own row. */
  festival?: Record<string, string>;
  /** Each Ekadashi and Sankranti, by its English name. Whole names, since a word can change in a compound. */
  ownName?: Record<string, string>;
}

/** Calendar names in one language. Limbs, months and rashis count from 1, and vara from 0 for Sunday. */
export interface Names {
  tithi(tithi: number): string;
  nakshatra(nakshatra: number): string;
  yoga(yoga: number): string;
  /** For the half-tithi 1 to 60. */
  karana(karana: number): string;
  vara(weekday: number): string;
  masa(masa: number, adhika?: boolean): string;
  paksha(paksha: Paksha): string;
  rashi(rashi: number): string;
  muhurat(id: string): string;
  /** `name` is the festival's, or one occurrence's own. Its own translation wins over the table; English is last. */
  festival(id: string, name: Localized): string;
}

export function namesOf(table: NameTable, language: string): Names {
  const nth = (list: string[], place: number): string => list[place - 1] ?? '';
  return {
    tithi: (tithi) => nth(table.tithi, tithi === 30 ? 16 : pakshaTithiOf(tithi)),
    nakshatra: (nakshatra) => nth(table.nakshatra, nakshatra),
    yoga: (yoga) => nth(table.yoga, yoga),
    karana: (karana) => nth(table.karana, karanaNameNumber(karana)),
    vara: (weekday) => nth(table.vara, weekday + 1),
    masa: (masa, adhika) => (adhika ? table.adhika : '{masa}').replace('{masa}', nth(table.masa, masa)),
    paksha: (paksha) => table.paksha[paksha],
    rashi: (rashi) => nth(table.rashi, rashi),
    muhurat: (id) => table.muhurat[id] ?? id,
    festival: (id, name) =>
      translationOf(name, language) ?? table.ownName?.[name.en] ?? table.festival?.[id] ?? name.en,
  };
}

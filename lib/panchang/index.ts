export { CALCULATION_VERSION, dayCacheKey } from './cache-key';
export { type PanchangDay, panchangDay, type Running, runningAt } from './day';
export {
  type Ingress,
  ingresses,
  type Limb,
  limbAt,
  LIMBS,
  type LimbSpan,
  limbSpanAt,
  limbSpans,
  moonElongation,
  sunRashiAt,
  tithiSpan,
} from './limbs';
export {
  type LunarMonth,
  lunarMonth,
  lunarMonths,
  lunationAt,
  masaIn,
  type MonthName,
  monthName,
  type MonthSystem,
  purnimantaMasa,
} from './months';
export {
  auspiciousTimes,
  type Choghadiya,
  CHOGHADIYAS,
  type Muhurat,
  type MuhuratId,
  type Quality,
  rahuKaal,
} from './muhurats';
export { karanaNameNumber, type Paksha, pakshaOf, pakshaTithiOf, tithiOf } from './numbering';
export { type Daylight, daylight, moonrise, panchangDateAt, type SunTimes, sunTimes } from './sun-times';

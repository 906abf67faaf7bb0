export { CALCULATION_VERSION, dayCacheKey } from './cache-key';
export { type PanchangDay, panchangDay, runningAt } from './day';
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
export { lunarMonths, lunationAt, masaIn, monthName, type MonthSystem, purnimantaMasa } from './months';
export {
  auspiciousTimes,
  isAvoidedWindow,
  type Muhurat,
  type MuhuratId,
  type Quality,
  rahuKaal,
  windowOver,
} from './muhurats';
export { karanaNameNumber, type Paksha, pakshaOf, pakshaTithiOf, tithiOf } from './numbering';
export { daylight, moonrise, panchangDateAt, sunTimes } from './sun-times';

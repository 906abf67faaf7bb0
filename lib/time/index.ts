export {
  addDays,
  type CivilDate,
  civilDate,
  type DateParts,
  dateParts,
  daysBetween,
  FIRST_DATE,
  isCivilDate,
  isoWeekKey,
  isSupportedDate,
  LAST_DATE,
  utcDate,
  utcMidnight,
  weekdayOf,
} from './civil-date';
export { clockDate, clockDayShift, formatClock, formatMinutes } from './clock';
export { latinDigits, type ParsedDate, parseDate } from './parse-date';
export { DAY_MS, HOUR_MS, type Interval, isWithin, MINUTE_MS } from './units';
export { dateAt, instantAt, isTimeZone, minutesAt, offsetMinutes } from './zone';

import { addDays, civilDate, dateParts, daysBetween, weekdayOf, type CivilDate } from './civil-date';

// A month is named by its first day.

export function monthStart(date: CivilDate): CivilDate {
  const { year, month } = dateParts(date);
  return civilDate(year, month, 1);
}

export function monthAfter(month: CivilDate): CivilDate {
  return monthStart(addDays(month, 31));
}

export function monthEnd(month: CivilDate): CivilDate {
  return addDays(monthAfter(month), -1);
}

export function monthBefore(month: CivilDate): CivilDate {
  return monthStart(addDays(month, -1));
}

/** The rows of a wall calendar, Sunday first, with null in the cells outside the month. */
export function weeksOf(month: CivilDate): (CivilDate | null)[][] {
  const lead = weekdayOf(month);
  const length = daysBetween(month, monthAfter(month));
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, row) =>
    Array.from({ length: 7 }, (_, column) => {
      const offset = row * 7 + column - lead;
      return offset >= 0 && offset < length ? addDays(month, offset) : null;
    }),
  );
}

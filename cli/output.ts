import { Option } from 'commander';
import { type CivilDate, clockDayShift, formatClock, utcMidnight } from '@/lib/time';

export interface OutputOptions {
  json?: boolean;
}

/** How one result is written: as a JSON object, and as text for a person. */
export interface Format<Result> {
  json(result: Result): unknown;
  text(result: Result): string;
}

const LONG_DATE = new Intl.DateTimeFormat('en-GB', { dateStyle: 'full', timeZone: 'UTC' });

export function jsonOption(): Option {
  return new Option('--json', 'print one JSON object a line, with instants in ISO 8601');
}

/** JSON Lines, or text in which results of several lines are set apart by a blank one. */
export function printResults<Result>(
  results: Result[],
  options: OutputOptions,
  format: Format<Result>,
): void {
  const blocks = results.map((result) =>
    options.json ? JSON.stringify(format.json(result)) : format.text(result),
  );
  if (blocks.length > 0)
    console.log(blocks.join(blocks.some((block) => block.includes('\n')) ? '\n\n' : '\n'));
}

/** Ends the command with one line on standard error and a non-zero status. */
export function reportFailure(failure: unknown): void {
  const message = failure instanceof Error ? failure.message : String(failure);
  console.error(`panchang: ${message.trim().replace(/\s*\n\s*/g, ' ')}`);
  process.exitCode = 1;
}

export function iso(ms: number): string;
export function iso(ms: number | null): string | null;
export function iso(ms: number | null): string | null {
  return ms === null ? null : new Date(ms).toISOString();
}

/** "Friday 14 March 2025". */
export function longDate(date: CivilDate): string {
  return LONG_DATE.format(utcMidnight(date)).replace(',', '');
}

/** "6:26 AM next day": a clock time as seen from `date`, or "none". */
export function clockOn(date: CivilDate, ms: number | null, tz: string): string {
  if (ms === null) return 'none';
  const shift = clockDayShift(date, ms, tz);
  const days = `${Math.abs(shift)} days ${shift > 0 ? 'later' : 'earlier'}`;
  const note = shift === 1 ? 'next day' : shift === -1 ? 'the day before' : days;
  return shift === 0 ? formatClock(ms, tz) : `${formatClock(ms, tz)} ${note}`;
}

/** Indented rows with their columns lined up. A row's last cell may run on. */
export function columns(rows: string[][]): string {
  const widthOf = (column: number): number =>
    Math.max(...rows.map((row) => (column < row.length - 1 ? row[column]!.length : 0)));
  const line = (row: string[]): string => row.map((cell, column) => cell.padEnd(widthOf(column))).join('  ');
  return rows.map((row) => `  ${line(row)}`.trimEnd()).join('\n');
}

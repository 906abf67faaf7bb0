import { describe, expect, it } from 'vitest';
import { clockChangeIn, repeatOf } from './clock-change';

// Changes are the IANA time zone database's.

const NEW_YORK = 'America/New_York';
const changeOn = (date: string, tz: string): unknown =>
  clockChangeIn({ start: Date.parse(`${date}T00:00:30Z`), end: Date.parse(`${date}T23:59:30Z`) }, tz);

describe('clockChangeIn', () => {
  it.each([
    ['2027-03-14T07:00Z', 60, NEW_YORK],
    ['2027-11-07T06:00Z', -60, NEW_YORK],
    ['2027-04-03T15:00Z', -30, 'Australia/Lord_Howe'],
  ])('finds %s, by %i minutes, in %s', (at, minutes, tz) => {
    expect(changeOn(at.slice(0, 10), tz)).toEqual({ at: Date.parse(at), minutes });
  });

  it('finds none on the next day, or in India', () => {
    expect([changeOn('2027-03-15', NEW_YORK), changeOn('2027-03-14', 'Asia/Kolkata')]).toEqual([null, null]);
  });
});

describe('repeatOf', () => {
  it.each([
    ['2027-11-07T00:59-04:00', null],
    ['2027-11-07T01:00-04:00', 'first'],
    ['2027-11-07T01:59-04:00', 'first'],
    ['2027-11-07T01:00-05:00', 'second'],
    ['2027-11-07T01:59-05:00', 'second'],
    ['2027-11-07T02:00-05:00', null],
    ['2027-03-14T03:10-04:00', null],
  ])('takes %s as %s', (at, repeat) => {
    expect(repeatOf(Date.parse(at), NEW_YORK)).toBe(repeat);
  });
});

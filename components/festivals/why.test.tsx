import { expect, test } from '@jest/globals';
import { BUNDLED_NAMES } from '@/content/names';
import { observancesFor } from '@/lib/festivals';
import { FESTIVALS, PLACES } from '@/lib/festivals/testing/bundled';
import { dateWording } from '@/lib/wording/dates';
import { i18n } from '@/lib/wording/i18n';
import { namesOf } from '@/lib/wording/names';
import { explainDate } from './why';

function explanations(language: 'en' | 'hi', from: string, to: string): string[] {
  const t = i18n.getFixedT(language);
  const words = {
    t,
    names: namesOf(BUNDLED_NAMES[language], language),
    dates: dateWording(t, PLACES.delhi.tz),
    anchorName: 'होलिका दहन',
  };
  return (['smarta', 'vaishnava'] as const)
    .flatMap((tradition) => observancesFor(FESTIVALS, tradition, PLACES.delhi, from, to))
    .map((observance) => explainDate(words, observance));
}

test('every rule and tie-break has whole sentences in both languages', () => {
  expect(
    explanations('en', '2022-01-01', '2027-12-31').filter((text) =>
      /festivals\.|sky\.|\{\{|\s[\s.]/.test(text),
    ),
  ).toEqual([]);
  expect(explanations('hi', '2022-01-01', '2027-12-31').filter((text) => /[a-z{]|\s\s/i.test(text))).toEqual(
    [],
  );
});

test('names the exception that moved the day', () => {
  expect(explanations('en', '2023-03-07', '2023-03-07')[0]).toMatch(
    /Purnima coincides with dusk.*Bhadra outlasts the middle of that night/,
  );
});

test('says that Ugadi 2029 waits for the second Chaitra, and says no such thing in 2027', () => {
  expect(explanations('en', '2029-04-14', '2029-04-14')[0]).toMatch(/comes twice this year/);
  expect(explanations('en', '2027-04-07', '2027-04-07')[0]).not.toMatch(/comes twice this year/);
});

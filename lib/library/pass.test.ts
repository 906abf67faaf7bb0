import { describe, expect, test } from 'vitest';
import { dwellMs, lineToSave, moveTo, resumePass, stepForward, type Course, type Pass } from './pass';

const AARTI: Course = { lineCount: 4, chapters: [1] };
const MANTRA: Course = { lineCount: 1, chapters: [1] };
const PAATH: Course = { lineCount: 3, chapters: [1, 2, 5] };

const top = (chapter = 1): Pass => ({ id: 'first', chapter, line: 0, finished: false });

/** Presses Forward `times`, and gives the place reached with every pass that was completed on the way. */
function forward(from: Pass, course: Course, times: number) {
  let pass = from;
  let made = 0;
  const completions = [];
  for (let tap = 0; tap < times; tap++) {
    const step = stepForward(pass, course, () => `next-${++made}`);
    pass = step.pass;
    if (step.completed) completions.push(step.completed);
  }
  return { pass, completions };
}

describe('a short text', () => {
  test('counts on arriving at its last line, and not before', () => {
    expect(forward(top(), AARTI, 2).completions).toEqual([]);
    expect(forward(top(), AARTI, 3)).toEqual({
      pass: { id: 'first', chapter: 1, line: 3, finished: true },
      completions: [{ passId: 'first', unit: 'reading' }],
    });
  });

  test('restarts on the next Forward, as a new pass that counts under its own id', () => {
    expect(forward(top(), AARTI, 4).pass).toEqual({ ...top(), id: 'next-1' });
    expect(forward(top(), AARTI, 8).completions.map(({ passId }) => passId)).toEqual(['first', 'next-1']);
  });

  test('does not count again after stepping back from the last line', () => {
    const back = moveTo(forward(top(), AARTI, 3).pass, 1, AARTI);
    expect(forward(back, AARTI, 2)).toMatchObject({ pass: { id: 'first', line: 3 }, completions: [] });
  });

  test('keeps any other move between the top and the line before the last', () => {
    expect([-1, 1, 3, 99].map((line) => moveTo(top(), line, AARTI).line)).toEqual([0, 1, 2, 2]);
  });
});

describe('resuming', () => {
  test('takes up an unfinished pass where it was left, and it can still count', () => {
    const resumed = resumePass('again', 1, lineToSave(forward(top(), AARTI, 2).pass, AARTI), AARTI);
    expect(resumed.line).toBe(2);
    expect(forward(resumed, AARTI, 1).completions).toEqual([{ passId: 'again', unit: 'reading' }]);
  });

  test('starts a finished short text afresh, even if the user had stepped back', () => {
    const back = moveTo(forward(top(), AARTI, 3).pass, 2, AARTI);
    expect(resumePass('first', 1, lineToSave(back, AARTI), AARTI)).toEqual(top());
  });

  test.each([2, 40])('keeps a chapter saved at line %i on its last line, already counted', (saved) => {
    const resumed = resumePass('again', 2, saved, PAATH);
    expect(resumed).toEqual({ id: 'again', chapter: 2, line: 2, finished: true });
    expect(forward(moveTo(resumed, 1, PAATH), PAATH, 1).completions).toEqual([]);
  });
});

test('each Forward on a mantra is a whole reading with its own id', () => {
  const { pass, completions } = forward(top(), MANTRA, 108);
  expect(new Set(completions.map(({ passId }) => passId)).size).toBe(108);
  expect(completions.every(({ unit }) => unit === 'reading')).toBe(true);
  expect(pass.line).toBe(0);
});

describe('a paath', () => {
  test('goes through its chapters in order, then back to the first', () => {
    expect([3, 6, 9].map((times) => forward(top(), PAATH, times).pass.chapter)).toEqual([2, 5, 1]);
  });

  test('completes a reading only with its last chapter', () => {
    const units = forward(top(), PAATH, 9).completions.map(({ unit }) => unit);
    expect(units).toEqual(['chapter', 'chapter', 'reading']);
  });
});

test('the last line stays lit for at least four seconds, and longer for a long line', () => {
  const dwell = (devanagari: string) => dwellMs({ devanagari, meaning: { en: 'Rama', hi: 'राम' } });
  expect(dwell('ॐ')).toBe(4000);
  expect(dwell('राम '.repeat(20))).toBe(8000);
});

import type { TextLine } from './schema';

/** One way through a short text, or through one chapter of a paath. */
export interface Pass {
  /** Made when the pass starts. It becomes the recitation's id, so a pass can count only once. */
  id: string;
  chapter: number;
  /** From 0. */
  line: number;
  /** It has reached its last line, even if the user has stepped back since. */
  finished: boolean;
}

/** The chapter that a pass is in. */
export interface Course {
  lineCount: number;
  /** The text's chapter numbers, in order. */
  chapters: readonly number[];
}

export interface Step {
  pass: Pass;
  /** Set when this step finished a pass: a whole `reading` ends with the last chapter. */
  completed: { passId: string; unit: 'reading' | 'chapter' } | null;
}

const SHORTEST_DWELL_MS = 4000;
/** About the pace of unhurried chanting. */
const DWELL_MS_PER_CHARACTER = 100;

/** Takes up a saved place. A pass left on its last line has been counted, and a short text then starts afresh. */
export function resumePass(
  id: string,
  chapter: number,
  savedLine: number,
  { lineCount, chapters }: Course,
): Pass {
  const atEnd = savedLine >= lineCount - 1;
  if (!atEnd) return { id, chapter, line: savedLine, finished: false };
  return chapters.length > 1
    ? { id, chapter, line: lineCount - 1, finished: true }
    : { id, chapter, line: 0, finished: false };
}

/** The top of the next chapter, or of the text. */
export function nextPass({ chapter }: Pass, { chapters }: Course, id: string): Pass {
  return {
    id,
    chapter: chapters[chapters.indexOf(chapter) + 1] ?? chapters[0] ?? chapter,
    line: 0,
    finished: false,
  };
}

export function stepForward(pass: Pass, course: Course, newId: () => string): Step {
  const last = course.lineCount - 1;
  const completed = {
    passId: pass.id,
    unit: pass.chapter === course.chapters.at(-1) ? 'reading' : 'chapter',
  } as const;
  // A mantra is one line, so each Forward is a whole pass.
  if (last === 0) return { pass: nextPass(pass, course, newId()), completed };
  if (pass.line >= last) return { pass: nextPass(pass, course, newId()), completed: null };
  const arrives = pass.line + 1 === last;
  return {
    pass: { ...pass, line: pass.line + 1, finished: pass.finished || arrives },
    completed: arrives && !pass.finished ? completed : null,
  };
}

/** Any move but Forward. It stops short of the last line, which only Forward may reach. */
export function moveTo(pass: Pass, line: number, { lineCount }: Course): Pass {
  return { ...pass, line: Math.max(0, Math.min(line, lineCount - 2)) };
}

/** A finished pass is saved at its end, so that stepping back and reopening cannot count it again. */
export function lineToSave(pass: Pass, { lineCount }: Course): number {
  return pass.finished ? lineCount - 1 : pass.line;
}

/** How long the last line stays lit before the text restarts. */
export function dwellMs(line: TextLine): number {
  return Math.max(SHORTEST_DWELL_MS, line.devanagari.length * DWELL_MS_PER_CHARACTER);
}

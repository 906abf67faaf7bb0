import type { Progress, SessionProgress } from './progress';
import type { CountUnit } from './schema';
import { sessionAt } from './session-time';

/** What the Reader was opened from, or what the user switched to. */
export interface TargetChoice {
  sankalpId?: string | null;
  sessionId?: string | null;
}

export interface Target {
  progress: Progress;
  session: SessionProgress;
}

export interface Targeting {
  /** Where a recitation finished now goes; null when nothing takes counts. */
  target: Target | null;
  /** The sankalps on this text that take counts now, best first. */
  choices: Progress[];
  /** A monthly sankalp outside its period: the chosen one, or with no target the one due soonest. */
  notDue: Progress | null;
}

export function targetOf(
  progress: Progress,
  sessionId: TargetChoice['sessionId'],
  now: number,
  tz: string,
): Target {
  const byId = (id: TargetChoice['sessionId']): SessionProgress | undefined =>
    progress.sessions.find((session) => session.id === id);
  return { progress, session: byId(sessionId) ?? byId(sessionAt(progress.sankalp, now, tz).id)! };
}

/** Picks among the sankalps of one text, given oldest first. */
export function chooseTarget(onText: Progress[], choice: TargetChoice, now: number, tz: string): Targeting {
  const isChosen = (progress: Progress): boolean => progress.sankalp.id === choice.sankalpId;
  const choices = onText
    .filter((progress) => progress.takesCounts)
    .sort((a, b) => Number(a.met) - Number(b.met) || a.period.end - b.period.end);
  const waiting = onText
    .filter((progress) => !progress.takesCounts && progress.nextDue !== null)
    .sort((a, b) => a.period.start - b.period.start);
  const progress = choices.find(isChosen) ?? choices[0];
  return {
    target: progress ? targetOf(progress, choice.sessionId, now, tz) : null,
    choices,
    notDue: waiting.find(isChosen) ?? (progress ? null : (waiting[0] ?? null)),
  };
}

/** What the Reader reached the end of. The last chapter of a paath ends the reading. */
export type Finished = 'reading' | 'chapter';

export function isCounted(finished: Finished, unit: CountUnit): boolean {
  return finished === 'reading' || unit === 'chapter';
}

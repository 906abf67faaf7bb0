import { randomUUID } from 'node:crypto';
import type { Recitation } from '@/lib/contract';
import type { Sankalp } from '@/lib/sankalp';
import { addDays } from '@/lib/time';

export const FIRST_DAY = '2020-03-15';
export const LAST_DAY = '2025-03-14';
export const DAYS = 1826;

export function aRecitation(sankalp: Sankalp, fields: Partial<Recitation> = {}): Recitation {
  return {
    id: randomUUID(),
    sankalpId: sankalp.id,
    sessionId: sankalp.sessions[0]?.id ?? null,
    periodKey: '2025-03-14',
    completedAt: '2025-03-14T02:30:00.000Z',
    count: 1,
    ...fields,
  };
}

/** 108 a day, shared between the sankalp's sessions. A tally is the same whether it took one row or 108. */
export function fiveYearsOf(sankalp: Sankalp): Recitation[] {
  return Array.from({ length: DAYS }, (_, day) => addDays(FIRST_DAY, day)).flatMap((periodKey) =>
    sankalp.sessions.map(({ id }) =>
      aRecitation(sankalp, { sessionId: id, periodKey, count: 108 / sankalp.sessions.length }),
    ),
  );
}

import { queueEdit } from '@/lib/client/outbox';
import type { FestivalReminder } from '@/lib/contract';
import { stampAfter } from '@/lib/sankalp';
import { failed, saving, usePractice, type Outcome } from './practice';
import { ports } from './runtime';

const switchOf = (switches: FestivalReminder[], festivalId: string): FestivalReminder | undefined =>
  switches.find((reminder) => reminder.festivalId === festivalId);

export function useFestivalReminder(festivalId: string): boolean {
  return usePractice((state) => switchOf(state.festivalReminders, festivalId)?.enabled ?? false);
}

/** One switch covers every date of the observance. It belongs to the account, so a guest is refused. */
export async function setFestivalReminder(festivalId: string, enabled: boolean): Promise<Outcome> {
  const { status, festivalReminders } = usePractice.getState();
  if (status === 'guest') return failed('unauthorized');
  const updatedAt = stampAfter(switchOf(festivalReminders, festivalId)?.updatedAt, ports().clock.now());
  return saving((store) => queueEdit(store, 'festivalReminder', { festivalId, enabled, updatedAt }));
}

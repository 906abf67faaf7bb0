import type { Notice, PushGateway } from './ports';

/** iOS turns a date into an interval from now, and refuses one that has run out by then. */
const IMMINENT_MS = 5000;

export interface Reconciler {
  /** Makes the device's schedule equal to `notices`. One that fails is tried again on the next call. */
  reconcile(notices: readonly Notice[], now: number): Promise<void>;
  ticketOf(noticeId: string): string | null;
}

/**
 * The device itself is asked what is pending, so a kill cannot leave a notification that nobody knows of. The
 * first call of each launch schedules everything again, since a force-stop clears Android's alarms unseen.
 */
export function createReconciler(push: PushGateway): Reconciler {
  const scheduled = new Map<string, { ticketId: string; content: string }>();

  return {
    ticketOf: (noticeId) => scheduled.get(noticeId)?.ticketId ?? null,

    async reconcile(notices, now) {
      const wanted = new Set(notices.map((notice) => notice.id));
      const pending = new Set<string>();
      for (const { id, ticketId } of await push.pending()) {
        if (wanted.has(id)) pending.add(id);
        // One that stays pending is found, and cancelled, next time.
        else await push.cancel(ticketId).catch(() => undefined);
      }
      for (const id of [...scheduled.keys()]) if (!pending.has(id)) scheduled.delete(id);

      for (const notice of notices) {
        const content = JSON.stringify(notice);
        if (scheduled.get(notice.id)?.content === content || notice.fireAt < now + IMMINENT_MS) continue;
        try {
          scheduled.set(notice.id, { ticketId: await push.schedule(notice), content });
        } catch {
          scheduled.delete(notice.id);
        }
      }
    },
  };
}

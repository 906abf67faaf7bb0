import { takingTurns } from '@/lib/client/in-turn';
import type { Tabs } from '@/lib/client/ports';

const inTurn = takingTurns();

export const tabs: Tabs = {
  // Plain HTTP pages have no locks. localStorage answers at once, which leaves another tab almost no gap.
  exclusive: async (task) =>
    navigator.locks ? await navigator.locks.request('practice', task) : inTurn(task),
  subscribe(listener) {
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};

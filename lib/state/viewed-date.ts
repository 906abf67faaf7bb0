import { create } from 'zustand';
import type { CivilDate } from '@/lib/time';
import { useToday } from './clock';

const usePicked = create<{ date: CivilDate | null }>(() => ({ date: null }));

/** The date that Today shows. Until another is picked it follows today, and so rolls over at midnight. */
export function useViewedDate(): [date: CivilDate, view: (date: CivilDate) => void] {
  const today = useToday();
  const picked = usePicked((state) => state.date);
  return [picked ?? today, (date) => usePicked.setState({ date: date === today ? null : date })];
}

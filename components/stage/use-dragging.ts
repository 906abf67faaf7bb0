import { useQuery } from '@tanstack/react-query';
import { bundledQuery, queryClient } from '@/lib/state/content';

const draggingQuery = bundledQuery(['dragging'], () => import('./dragging'));

/** Undefined until the code has loaded. Buttons do everything that dragging does, so a screen works meanwhile. */
export function useDragging(): typeof import('./dragging') | undefined {
  return useQuery(draggingQuery, queryClient).data;
}

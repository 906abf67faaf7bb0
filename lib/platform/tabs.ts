import { takingTurns } from '@/lib/client/in-turn';
import type { Tabs } from '@/lib/client/ports';

export const tabs: Tabs = { exclusive: takingTurns(), subscribe: () => () => undefined };

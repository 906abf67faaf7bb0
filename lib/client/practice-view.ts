import type { FestivalReminder, Profile, ReadingPosition, Recitation } from '@/lib/contract';
import type { Sankalp } from '@/lib/sankalp';
import { winners, type DocumentKind, type Documents } from './documents';
import { withItems, type AllCounts } from './ledger';
import { standingRecitations } from './own-recitations';
import { refusedItems, type RefusedItem } from './outbox';
import { editsOf, type Snapshot } from './snapshot';

/** What the user sees: the server's last word with everything unsent laid over it. */
export interface PracticeView {
  /** Oldest first, without deleted ones. */
  sankalps: Sankalp[];
  counts: AllCounts;
  /** Those made on this device that can still be undone. */
  undoable: Recitation[];
  profile: Profile | null;
  positions: ReadingPosition[];
  festivalReminders: FestivalReminder[];
  /** Recitations, undos and edits that only this device has. Reading positions are too slight to warn of. */
  unsent: number;
  /** The figure to tell the user: a mala count is all its beads, and one that was undone is none. */
  unsentRecitations: number;
  refused: RefusedItem[];
  /** False until the account's sankalps have been fetched once on this device. */
  fetched: boolean;
}

export const EMPTY_VIEW: PracticeView = {
  sankalps: [],
  counts: {},
  undoable: [],
  profile: null,
  positions: [],
  festivalReminders: [],
  unsent: 0,
  unsentRecitations: 0,
  refused: [],
  fetched: false,
};

function sameItems(a: readonly unknown[], b: readonly unknown[]): boolean {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

const kept = <Item>(before: Item[], after: Item[]): Item[] => (sameItems(before, after) ? before : after);

function current<Kind extends DocumentKind>(snapshot: Snapshot, kind: Kind): Documents[Kind][] {
  return winners(kind, [...snapshot.copies(kind), ...editsOf(snapshot, kind).map((edit) => edit.value)]);
}

function counted({
  ledger,
  countItems,
}: Snapshot): Pick<PracticeView, 'counts' | 'undoable' | 'unsentRecitations'> {
  return {
    counts: withItems(ledger.counts, countItems),
    undoable: standingRecitations(ledger.recent ?? [], countItems),
    unsentRecitations: standingRecitations([], countItems).reduce((total, { count }) => total + count, 0),
  };
}

/** Makes views whose parts keep their identity while unchanged, so that a screen renders only for its own. */
export function createViewer(): (snapshot: Snapshot) => PracticeView {
  let view = EMPTY_VIEW;
  let countSources: unknown[] = [];
  let queue: Snapshot['countItems'] | null = null;

  return (snapshot) => {
    const positions = kept(view.positions, current(snapshot, 'position'));
    // Only a move in the Reader, or no change at all, leaves the very same list.
    if (snapshot.countItems === queue && view.refused.length === 0) return (view = { ...view, positions });
    queue = snapshot.countItems;

    const sources = [snapshot.ledger.counts, ...snapshot.countItems.map((item) => item.value)];
    const sankalps = current(snapshot, 'sankalp')
      .filter((sankalp) => sankalp.deletedAt === null)
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1));
    const edited = snapshot.edits.filter((edit) => edit.kind !== 'position');
    const editedDocuments = new Set(edited.map(({ name }) => name.split(':', 3).join(':')));

    view = {
      ...view,
      sankalps: kept(view.sankalps, sankalps),
      ...(!sameItems(sources, countSources) && counted(snapshot)),
      profile: current(snapshot, 'profile')[0] ?? null,
      positions,
      festivalReminders: kept(view.festivalReminders, current(snapshot, 'festivalReminder')),
      unsent: snapshot.countItems.length + editedDocuments.size,
      refused: kept(view.refused, refusedItems(snapshot)),
      fetched: snapshot.has('copies:sankalp') && snapshot.has('copies:profile'),
    };
    countSources = sources;
    return view;
  };
}

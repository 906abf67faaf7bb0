import type { DocumentKind, Documents } from './documents';
import {
  copiesName,
  EMPTY_LEDGER,
  outboxKind,
  type Blessed,
  type CountItem,
  type Edit,
  type Ledger,
  type Refusals,
} from './stored-format';

/** One user's saved data at one moment. A part keeps its identity for as long as it is unchanged. */
export interface Snapshot {
  ledger: Ledger;
  /** Recitations and undos that the ledger does not include yet. */
  countItems: CountItem[];
  edits: Edit[];
  refusals: Refusals;
  blessed: Blessed;
  /** Names of unsent items that cannot be read. */
  damaged: string[];
  has(name: string): boolean;
  /** The server's copies, as last seen. */
  copies<Kind extends DocumentKind>(kind: Kind): readonly Documents[Kind][];
}

const NO_ENTRIES = {};
const NO_COPIES: readonly never[] = [];

/** What `decode` gave for each name. */
type Values = ReadonlyMap<string, { value: unknown }>;

/** A damaged value that sync can restore reads as empty. */
export function snapshotOf(values: Values): Snapshot {
  const read = <Value>(name: string, empty: Value): Value =>
    (values.get(name)?.value as Value | undefined) ?? empty;
  const ledger = read('ledger', EMPTY_LEDGER);
  const snapshot: Snapshot = {
    ledger,
    countItems: [],
    edits: [],
    refusals: read('refusals', NO_ENTRIES),
    blessed: read('blessed', NO_ENTRIES),
    damaged: [],
    has: (name) => values.has(name),
    copies: (kind) => read(copiesName(kind), NO_COPIES),
  };

  const settled = new Set(ledger.settled);
  for (const [name, { value }] of values) {
    const kind = outboxKind(name);
    if (kind === null || settled.has(name)) continue;
    if (value === undefined) snapshot.damaged.push(name);
    else if (kind === 'recitation' || kind === 'undo')
      snapshot.countItems.push({ name, kind, value } as CountItem);
    else snapshot.edits.push({ name, kind, value } as Edit);
  }
  return snapshot;
}

/** The same as `snapshotOf` when only the reading positions `moved` have changed, however long the queue is. */
export function withPositionsMoved(snapshot: Snapshot, values: Values, moved: readonly string[]): Snapshot {
  const edits = snapshot.edits.filter(({ name }) => !moved.includes(name));
  for (const name of moved) {
    if (values.has(name)) edits.push({ name, kind: 'position', value: values.get(name)?.value } as Edit);
  }
  return { ...snapshot, edits, has: (name) => values.has(name) };
}

export function editsOf<Kind extends DocumentKind>(snapshot: Snapshot, kind: Kind): Edit<Kind>[] {
  return snapshot.edits.filter((edit): edit is Edit<Kind> => edit.kind === kind);
}

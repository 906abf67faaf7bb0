import { takingTurns } from './in-turn';
import type { Ports } from './ports';
import { safeWrite, StorageFull } from './safe-write';
import { snapshotOf, withPositionsMoved, type Snapshot } from './snapshot';
import { decode, keyPrefix, outboxKind, ownerPrefix } from './stored-format';

/** Values are set in their order, and only then are names removed: a kill can fall between any two. */
export interface Writes {
  set?: Record<string, unknown>;
  remove?: readonly string[];
}

export interface UserStore {
  readonly userId: string;
  snapshot(): Snapshot;
  /** Reads everything again, which brings in what other tabs have saved. */
  load(): Promise<void>;
  /** For writes that overwrite nothing which another tab needs. It reads nothing first, so a tap is quick. */
  add(plan: (snapshot: Snapshot) => Writes): Promise<{ before: Snapshot; after: Snapshot }>;
  /** Reads again and writes, while no other tab does the same. */
  update(plan: (snapshot: Snapshot) => Writes): Promise<void>;
  erase(): Promise<void>;
}

/** One user's part of the device's storage. Its snapshot never shows anything that is not saved. */
export function createUserStore(
  { storage, tabs }: Pick<Ports, 'storage' | 'tabs'>,
  userId: string,
  onChange: () => void,
): UserStore {
  const prefix = keyPrefix(userId);
  const inTurn = takingTurns();
  let values = new Map<string, { text: string; value: unknown }>();
  let snapshot = snapshotOf(values);
  let changed = false;

  async function read(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    // Asked for by name: another tab may write its first ledger, and remove what that covers, meanwhile.
    const rows = await storage.multiGet([...new Set([...keys, `${prefix}ledger`])]);
    const fresh: typeof values = new Map();
    for (const [key, text] of rows) {
      if (text === null) continue;
      const name = key.slice(prefix.length);
      const known = values.get(name);
      changed ||= known?.text !== text;
      fresh.set(name, known?.text === text ? known : { text, value: decode(name, text) });
    }
    changed ||= fresh.size !== values.size;
    values = fresh;
  }

  async function write({ set = {}, remove = [] }: Writes): Promise<void> {
    // Earlier snapshots still read the old map.
    values = new Map(values);
    for (const [name, value] of Object.entries(set)) {
      const text = JSON.stringify(value);
      if (values.get(name)?.text === text) continue;
      await safeWrite(storage, prefix + name, text);
      values.set(name, { text, value });
      changed = true;
    }
    if (remove.length === 0) return;
    await storage.multiRemove(remove.map((name) => prefix + name));
    for (const name of remove) values.delete(name);
    changed = true;
  }

  async function update(plan: (snapshot: Snapshot) => Writes): Promise<void> {
    await read();
    const writes = plan(snapshotOf(values));
    try {
      await write(writes);
    } catch (error) {
      if (!(error instanceof StorageFull) || !writes.remove?.length) throw error;
      // A queue that fills the device could never drain otherwise. The server already has what is removed.
      await write({ remove: writes.remove });
      await write({ set: writes.set });
    }
  }

  async function publishing(task: () => Promise<void>, next = () => snapshotOf(values)): Promise<void> {
    try {
      await task();
    } finally {
      if (changed) {
        changed = false;
        snapshot = next();
        onChange();
      }
    }
  }

  return {
    userId,
    snapshot: () => snapshot,
    load: () => inTurn(() => publishing(read)),
    add: (plan) =>
      inTurn(async () => {
        const before = snapshot;
        const writes = plan(before);
        const names = [...Object.keys(writes.set ?? {}), ...(writes.remove ?? [])];
        const onlyMoves = names.every((name) => outboxKind(name) === 'position');
        await publishing(
          () => write(writes),
          onlyMoves ? () => withPositionsMoved(before, values, names) : undefined,
        );
        return { before, after: snapshot };
      }),
    update: (plan) => tabs.exclusive(() => inTurn(() => publishing(() => update(plan)))),
    erase: () =>
      tabs.exclusive(() =>
        inTurn(async () => {
          const keys = await storage.getAllKeys();
          await storage.multiRemove(keys.filter((key) => key.startsWith(ownerPrefix(userId))));
        }),
      ),
  };
}

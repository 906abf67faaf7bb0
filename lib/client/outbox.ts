import type { ApiError, Recitation } from '@/lib/contract';
import { isMet, type Sankalp } from '@/lib/sankalp';
import { DOCUMENTS, type DocumentKind, type Documents } from './documents';
import { withItems } from './ledger';
import { notingRefusals } from './refusals';
import { editsOf, type Snapshot } from './snapshot';
import { countName, editName } from './stored-format';
import type { UserStore } from './user-store';

/** Saves a recitation. Resolves to true if it earns the blessing: it met the goal, for the first time here. */
export async function queueRecitation(
  store: UserStore,
  sankalp: Sankalp,
  recitation: Recitation,
): Promise<boolean> {
  const { periodKey } = recitation;
  const met = ({ ledger, countItems }: Snapshot): boolean =>
    isMet(sankalp, withItems(ledger.counts, countItems)[sankalp.id] ?? {}, periodKey);

  const { before, after } = await store.add(() => ({
    set: { [countName('recitation', recitation.id)]: recitation },
  }));
  if (after.blessed[sankalp.id] === periodKey || met(before) || !met(after)) return false;
  // The recitation is safe by now, so a failure to note the blessing must not read as a failure to count.
  await store
    .add(({ blessed }) => ({ set: { blessed: { ...blessed, [sankalp.id]: periodKey } } }))
    .catch(() => undefined);
  return true;
}

/** The tombstone is sent even for a recitation that is still queued, as a lost reply looks just the same. */
export async function queueUndo(store: UserStore, recitation: Recitation): Promise<void> {
  await store.add(() => ({ set: { [countName('undo', recitation.id)]: recitation } }));
}

/**
 * Saves a document, and resolves to its name in the queue. A sankalp's earlier edits stay
 * until one is acknowledged, so that discarding a refused edit goes back to the one before.
 */
export async function queueEdit<Kind extends DocumentKind>(
  store: UserStore,
  kind: Kind,
  value: Documents[Kind],
): Promise<string> {
  const { idOf, winner, schema } = DOCUMENTS[kind];
  const name = editName(kind, value);
  await store.add((snapshot) => ({
    set: { [name]: schema.parse(value) },
    remove: editsOf(snapshot, kind)
      .filter((edit) => kind !== 'sankalp' && edit.name !== name && idOf(edit.value) === idOf(value))
      .filter((edit) => winner(edit.value, value) === value)
      .map((edit) => edit.name),
  }));
  return name;
}

/** An entry of the "not synced" list. */
export interface RefusedItem {
  name: string;
  /** `damaged`: the device cannot read what it saved. */
  kind: 'recitation' | 'undo' | DocumentKind | 'damaged';
  sankalpId: string | null;
  /** How many recitations it stands for; 0 for an edit. */
  count: number;
  /** When it was made, ISO 8601. */
  at: string | null;
  error: ApiError | null;
}

export function refusedItems({ countItems, edits, refusals, damaged }: Snapshot): RefusedItem[] {
  const refused = damaged.map((name): RefusedItem => ({
    name,
    kind: 'damaged',
    sankalpId: null,
    count: 0,
    at: null,
    error: null,
  }));
  for (const { name, kind, value } of [...edits, ...countItems]) {
    const error = refusals[name]?.error;
    if (!error) continue;
    refused.push(
      'periodKey' in value
        ? { name, kind, error, sankalpId: value.sankalpId, count: value.count, at: value.completedAt }
        : { name, kind, error, sankalpId: 'id' in value ? value.id : null, count: 0, at: value.updatedAt },
    );
  }
  return refused;
}

/** Puts refused items back in the queue. */
export function retryItems(store: UserStore, names: readonly string[]): Promise<void> {
  return store.update((snapshot) => ({ set: notingRefusals(snapshot, {}, names) }));
}

/** Gives up on refused or damaged items. A recitation takes its undo with it. */
export function discardItems(store: UserStore, names: readonly string[]): Promise<void> {
  return store.update((snapshot) => {
    const listed = new Set(refusedItems(snapshot).map((item) => item.name));
    const chosen = names.filter((name) => listed.has(name));
    const undos = snapshot.countItems
      .filter(({ name }) => chosen.includes(name))
      .map(({ value }) => countName('undo', value.id));
    return { remove: [...undos, ...chosen] };
  });
}

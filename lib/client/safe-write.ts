import type { KeyValueStorage } from './ports';

/** The device would not take a write, even with its caches emptied. */
export class StorageFull extends Error {
  constructor() {
    super('The device has no room to save');
  }
}

/** Writes a value that must not be lost, giving up the caches to make room. */
export async function safeWrite(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  try {
    await storage.setItem(key, text);
  } catch {
    try {
      await storage.multiRemove((await storage.getAllKeys()).filter((other) => other.startsWith('cache:')));
      await storage.setItem(key, text);
    } catch {
      throw new StorageFull();
    }
  }
}

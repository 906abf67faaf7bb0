import { z } from 'zod';
import { userSchema } from '@/lib/contract';
import type { Ports } from './ports';
import { safeWrite } from './safe-write';

const INSTALL_KEY = 'install-id';

/** The user and the token are one value, so that no kill can pair one user's queue with another's token. */
const recordSchema = z.object({
  user: userSchema,
  /** Null once the server has answered 401. */
  authToken: z.string().nullable(),
});
export type SignInRecord = z.infer<typeof recordSchema>;

/** Null for a guest. An unreadable record costs a new sign-in and nothing else. */
export async function readSignIn({ tokens }: Pick<Ports, 'tokens'>): Promise<SignInRecord | null> {
  try {
    return recordSchema.parse(JSON.parse((await tokens.read()) ?? ''));
  } catch {
    return null;
  }
}

export function writeSignIn({ tokens }: Pick<Ports, 'tokens'>, record: SignInRecord | null): Promise<void> {
  return record ? tokens.write(JSON.stringify(record)) : tokens.clear();
}

/** What this install registers in place of a push token. */
export async function installId({ storage, newId }: Pick<Ports, 'storage' | 'newId'>): Promise<string> {
  const known = await storage.getItem(INSTALL_KEY);
  if (known !== null) return known;
  const id = newId();
  await safeWrite(storage, INSTALL_KEY, id);
  return id;
}

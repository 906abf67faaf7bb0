import { randomBytes } from 'node:crypto';
import { chmodSync, existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** The folder holds the signing secret and a socket with no password, so only its owner may enter. */
export function preparePrivateFolder(folder: string): void {
  mkdirSync(folder, { recursive: true });
  chmodSync(folder, 0o700);
}

/** The secret that signs tokens, made on the first run. */
export function readOrCreateSecret(folder: string): string {
  const path = join(folder, 'auth-secret');
  if (!existsSync(path)) {
    preparePrivateFolder(folder);
    // Linked into place, so that processes which start together all read one complete secret.
    const draft = `${path}.${randomBytes(6).toString('hex')}`;
    writeFileSync(draft, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
    try {
      linkSync(draft, path);
    } catch (error) {
      if (!existsSync(path)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  const secret = readFileSync(path, 'utf8').trim();
  if (secret.length < 32) throw new Error(`${path} is damaged; delete it, and users sign in again`);
  return secret;
}

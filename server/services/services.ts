import type { Db } from '../db/database';
import type { Log } from '../log';
import type { Auth } from './account/auth';
import type { Mailer } from './account/mailer';

/** What a service may use. */
export interface Services {
  db: Db;
  /** Epoch ms. */
  clock: () => number;
  log: Log;
  auth: Auth;
  secret: string;
  mailer: Mailer | null;
  attemptsPerAddress: number;
}

import type { User } from '@/lib/contract';
import { ApiFailure, type Api } from './api';
import type { Ports } from './ports';
import { StorageFull } from './safe-write';
import { syncOnce } from './sync';
import { createSyncLoop, type SyncLoop, type SyncPhase } from './sync-loop';
import type { UserStore } from './user-store';

/** One token's life: the only way by which a user's queue reaches the server. */
export interface Session extends SyncLoop {
  user: User;
  authToken: string;
  api: Api;
}

interface SessionOptions {
  user: User;
  authToken: string;
  store: UserStore;
  api: Api;
  /** Runs at the end of each sync, and is retried with it. */
  afterSync(session: Session): Promise<void>;
  onPhase(phase: SyncPhase): void;
  onUnauthorized(): void;
}

export function createSession(ports: Pick<Ports, 'crashes'>, options: SessionOptions): Session {
  const { user, authToken, store } = options;
  let stopped = false;

  // Checked on both sides of a call, so that a late reply writes nothing for a user who has left.
  const api: Api = async (name, callOptions) => {
    try {
      const reply = stopped ? null : await options.api(name, { ...callOptions, authToken });
      if (reply === null || stopped) throw new ApiFailure('unreachable');
      return reply;
    } catch (failure) {
      if (stopped) throw new ApiFailure('unreachable');
      if (failure instanceof ApiFailure && failure.kind === 'unauthorized') options.onUnauthorized();
      throw failure;
    }
  };

  const loop = createSyncLoop(async (pull) => {
    try {
      await syncOnce(store, api, pull);
      await options.afterSync(session);
    } catch (error) {
      if (!(error instanceof ApiFailure || error instanceof StorageFull)) void ports.crashes.report(error);
      throw error;
    }
  }, options.onPhase);

  const session: Session = {
    ...loop,
    user,
    authToken,
    api,
    stop() {
      stopped = true;
      loop.stop();
    },
  };
  return session;
}

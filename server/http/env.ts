import type { HttpBindings } from '@hono/node-server';

export interface ServerEnv {
  /** Absent when the server is called in process, with no socket. */
  Bindings: HttpBindings | undefined;
  Variables: { routeName?: string };
}

export type FetchHandler = (request: Request, bindings?: HttpBindings) => Response | Promise<Response>;

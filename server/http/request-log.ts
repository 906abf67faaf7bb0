import type { MiddlewareHandler } from 'hono';
import type { Log } from '../log';
import type { ServerEnv } from './env';

/** Names the route and nothing of the caller: even a path can tell what a person recites. */
export function requestLog(log: Log): MiddlewareHandler<ServerEnv> {
  return async (context, next) => {
    const start = performance.now();
    await next();
    log({
      event: 'request',
      method: context.req.method,
      route: context.get('routeName') ?? null,
      status: context.res.status,
      ms: Math.round(performance.now() - start),
    });
  };
}

import type { Context } from 'hono';
import type { ServerEnv } from './env';

/** Each proxy appends the address that it saw. Anything further left was written by the caller. */
export function clientAddress(context: Context<ServerEnv>, trustedProxies: number): string {
  const forwarded = context.req.header('x-forwarded-for')?.split(',') ?? [];
  const hops = [...forwarded, context.env?.incoming.socket.remoteAddress ?? 'in-process'];
  return (hops[Math.max(0, hops.length - 1 - trustedProxies)] ?? '').trim();
}

import type { Context } from 'hono';
import { ERROR_STATUS, type ErrorReply } from '@/lib/contract';
import { causeCode } from '../db/database';
import { describeFailure, type Log } from '../log';
import { Refusal } from '../services/refusal';

/** SQLSTATE class 22: a value that PostgreSQL cannot hold, such as a NUL. Sending it again cannot help. */
const DATA_EXCEPTION = /^22...$/;

export function replyToFailure(context: Context, error: unknown, log: Log): Response {
  const refusal = refusalFor(error, log);
  if (refusal.retryAfterSeconds) context.header('Retry-After', String(refusal.retryAfterSeconds));
  context.header('Cache-Control', 'no-store');
  return context.json({ error: refusal.error } satisfies ErrorReply, ERROR_STATUS[refusal.error.code]);
}

function refusalFor(error: unknown, log: Log): Refusal {
  if (error instanceof Refusal) return error;
  log({ event: 'request_failed', ...describeFailure(error) });
  return new Refusal(DATA_EXCEPTION.test(causeCode(error) ?? '') ? 'invalid_field' : 'server_error');
}

import type { z } from 'zod';
import { isErrorCode, type ApiError, type ErrorCode } from '@/lib/contract';

/** Thrown to answer with one of the contract's error codes. It rolls back the transaction around it. */
export class Refusal extends Error {
  readonly error: ApiError;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, details: Omit<ApiError, 'code'> = {}, retryAfterSeconds?: number) {
    super(code);
    this.error = { code, ...details };
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Our schemas give codes as their messages. Zod's own English sentences stay on the server. */
export function refusalOf({ issues: [issue] }: z.ZodError): Refusal {
  if (!issue?.path.length) return new Refusal('invalid_request');
  const field = issue.path.join('.');
  if (isErrorCode(issue.message)) return new Refusal(issue.message, { field });
  return new Refusal(
    'invalid_field',
    /^[a-z_]+$/.test(issue.message) ? { field, reason: issue.message } : { field },
  );
}

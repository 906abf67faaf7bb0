import { causeCode } from './db/database';

export type LogEntry = { event: string } & Record<string, unknown>;
export type Log = (entry: LogEntry) => void;

/** One JSON object to a line. */
export const logToStdout: Log = (entry) => {
  process.stdout.write(`${JSON.stringify({ time: new Date().toISOString(), ...entry })}\n`);
};

/** Leaves out the message, because the drivers put query parameters and addresses in it. */
export function describeFailure(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { error: typeof error };
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    error: error.constructor.name,
    code: causeCode(error),
    at: frames
      .filter((frame) => /^\s+at /.test(frame))
      .slice(0, 6)
      .map((frame) => frame.trim().slice(3)),
  };
}

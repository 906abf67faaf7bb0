import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

type Environment = Record<string, string | undefined>;

export interface ServeProcess {
  url: string;
  /** Resolves to the exit status, or null for a process that the signal killed. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

const FROM_SOURCE = ['--import', 'tsx', 'cli/main.ts'];

/** `panchang …` in a single process, so that a signal reaches the server itself. */
function spawnPanchang(
  args: string[],
  environment: Environment = {},
  entry = FROM_SOURCE,
): ChildProcessWithoutNullStreams {
  const env = { ...process.env, DATABASE_URL: '', AUTH_SECRET: '', SMTP_URL: '', ...environment };
  return spawn(process.execPath, [...entry, ...args], { env });
}

export async function runPanchang(
  args: string[],
  environment?: Environment,
): Promise<{ status: number; stdout: string; stderr: string }> {
  const child = spawnPanchang(args, environment);
  child.stdin.end();
  const [stdout, stderr, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { status, stdout, stderr };
}

/** On any free port, unless `options` names one. */
export async function startServeProcess(
  dataFolder: string,
  environment?: Environment,
  options: string[] = [],
  entry = FROM_SOURCE,
): Promise<ServeProcess> {
  const child = spawnPanchang(['serve', '--port', '0', '--data', dataFolder, ...options], environment, entry);
  const exit = once(child, 'exit').then(([status]) => status as number | null);
  const complaint = text(child.stderr);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (output: Buffer) => {
      const address = / at (http:\S+)/.exec(output.toString())?.[1];
      if (address) resolve(address);
    });
    void exit.then(async () => reject(new Error(await complaint)));
  });
  return {
    url,
    stop(signal) {
      child.kill(signal);
      return exit;
    },
  };
}

import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export interface ServerProcess {
  /** All that it has printed so far, errors included. */
  output(): string;
  /** Resolves to the first match in its output, and rejects if it ends without one. */
  printed(pattern: RegExp): Promise<string>;
  /** Resolves to its exit code. */
  exited: Promise<number | null>;
  kill(signal?: NodeJS.Signals): Promise<number | null>;
}

export const LOOPBACK_URL = /http:\/\/127\.0\.0\.1:\d+/;

const ROOT = join(import.meta.dirname, '../..');

function follow(entry: string, child: ChildProcessWithoutNullStreams): ServerProcess {
  const exited = once(child, 'close').then(() => child.exitCode);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  // Many learners may wait for their sign-in codes at once.
  child.stdout.setMaxListeners(0);

  return {
    exited,
    output: () => output,
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        function look(): void {
          const [match] = output.match(pattern) ?? [];
          if (match === undefined) child.stdout.once('data', look);
          else resolve(match);
        }
        look();
        void exited.then(() => reject(new Error(`${entry} ended without printing ${pattern}:\n${output}`)));
      }),
    kill(signal) {
      child.kill(signal);
      return exited;
    },
  };
}

/** Runs an entry point as npm does, but with these settings alone and no `.env`. */
export function startProcess(entry: string, env: NodeJS.ProcessEnv, args: string[] = []): ServerProcess {
  return follow(entry, spawn(process.execPath, ['--import', 'tsx', entry, ...args], { cwd: ROOT, env }));
}

/** As on a disk that fills up, each file that this process writes breaks off after its first block. */
export function startProcessOnFullDisk(entry: string, env: NodeJS.ProcessEnv): ServerProcess {
  const script = 'ulimit -f 1 && exec "$0" --import tsx "$1"';
  return follow(entry, spawn('/bin/sh', ['-c', script, process.execPath, entry], { cwd: ROOT, env }));
}

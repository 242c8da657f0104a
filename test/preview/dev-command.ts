import { spawn } from 'node:child_process';
import { once } from 'node:events';
import getPort from 'get-port';

export interface DevCommand {
  url: string;
  /** Resolves with the first match in what the command has printed or goes on to print. */
  printed(pattern: RegExp): Promise<RegExpExecArray>;
  stop(): Promise<void>;
}

/** Runs `npm run dev` on free ports. */
export async function startDevCommand(settings: Record<string, string>): Promise<DevCommand> {
  const [port, metroPort] = [await getPort(), await getPort()];
  const env = {
    ...process.env,
    NODE_ENV: 'development',
    PORT: `${port}`,
    RCT_METRO_PORT: `${metroPort}`,
    ...settings,
  };
  // Detached, so that the command and all that it starts can be stopped as one group.
  const command = spawn('npm', ['run', 'dev'], { env, detached: true, stdio: ['ignore', 'pipe', 'inherit'] });
  let output = '';
  command.stdout.on('data', (text) => (output += text));

  async function printed(pattern: RegExp): Promise<RegExpExecArray> {
    for (;;) {
      const match = pattern.exec(output);
      if (match) return match;
      await once(command.stdout, 'data');
    }
  }

  return {
    url: `http://localhost:${metroPort}`,
    printed,
    async stop() {
      process.kill(-Number(command.pid), 'SIGTERM');
      await once(command, 'close');
    },
  };
}

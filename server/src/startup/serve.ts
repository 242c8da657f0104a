import closeWithGrace from 'close-with-grace';
import type { Config } from '../config';
import type { Services } from '../services';
import { type RunningServer, startServer } from '../start-server';

// Time to hand jobs back and close connections, after which the process ends regardless.
const CLOSING_SECONDS = 5;

/** Runs the server as this process, until a signal or an uncaught error stops it. */
export async function serve(config: Config, services: Services): Promise<RunningServer> {
  const { log } = services;
  const server = await startServer(config, services);
  const delay = (config.shutdownGraceSeconds + CLOSING_SECONDS) * 1000;
  closeWithGrace({ delay, logger: false }, async ({ err, signal }) => {
    if (err) log.fatal({ err }, 'Stopping after an uncaught error');
    else log.info({ signal }, 'Stopping');
    await server.stop();
  });
  log.info({ role: config.role, url: server.url }, 'Ready');
  return server;
}

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser, type LaunchOptions } from 'playwright-core';

/** Starts the Chromium that CHROMIUM_PATH names, or else the one on PATH. */
export async function launchChromium(options?: LaunchOptions): Promise<Browser> {
  const onPath = (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, 'chromium'));
  const executablePath = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!executablePath) throw new Error('There is no `chromium` on PATH. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({ ...options, executablePath });
}

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const API_URL = 'https://api.example.test';

const env = { ...process.env, API_URL, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export async function expo(project: string, ...args: string[]) {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...args], { cwd: project, env });
  return stdout;
}

import { spawnSync } from 'node:child_process';
import { readSettings, ServerSettings } from '../server/src/startup/settings';
import { runProgram } from '../server/src/startup/startup-error';
import { DEV_DEFAULTS } from './server/defaults';

runProgram(async () => {
  const { PORT } = readSettings(ServerSettings, process.env, DEV_DEFAULTS);
  const env = {
    // With these, Expo needs no internet.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    ...process.env,
    EXPO_PUBLIC_API_PORT: String(PORT),
  };
  const metro = spawnSync('expo start --dev-client', { cwd: 'dev', env, shell: true, stdio: 'inherit' });
  process.exitCode = metro.status ?? 0;
});

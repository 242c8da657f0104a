import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { baseConfig } from './config/base-config';
import { withoutLocalNetwork } from './config/ios-extras';

export default function releaseConfig(): ExpoConfig {
  const apiUrl = process.env.API_URL ?? '';
  if (!apiUrl.startsWith('https://')) throw new Error("Set API_URL to the server's https:// address.");
  return withoutLocalNetwork({ ...baseConfig('./assets'), extra: { apiUrl } });
}

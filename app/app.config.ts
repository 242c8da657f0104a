import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { baseConfig } from './config/base-config';

export default function releaseConfig(): ExpoConfig {
  const apiUrl = process.env.API_URL ?? '';
  if (!apiUrl.startsWith('https://')) throw new Error("Set API_URL to the server's https:// address.");
  return { ...baseConfig('./assets'), extra: { apiUrl } };
}

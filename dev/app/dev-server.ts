import Constants from 'expo-constants';
import type { Device } from '../../app/src/device/device';

/** The dev server runs on the same machine as Metro. */
export function devServerOn(metroHost: string): Device['server'] {
  return { baseURL: `http://${metroHost}:${Constants.expoConfig?.extra?.apiPort}` };
}

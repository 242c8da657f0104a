import type { Device } from '../../app/src/device/device';

declare const process: { env: { EXPO_PUBLIC_API_PORT: string } };

/** The dev server runs on the same machine as Metro, which is told its port. */
export function devServerOn(metroHost: string): Device['server'] {
  return { baseURL: `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT}` };
}

import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Device } from './device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('No device was handed in');
  return device;
}

export function useIsOnline(): boolean {
  return useStore(useDevice().network).isOnline;
}

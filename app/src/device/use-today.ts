import { localDateAt, type LocalDate } from '@homework/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Device } from './device';
import { useDevice } from './use-device';

const CHECK_EVERY_MS = 30_000;

export function todayOn(device: Device): LocalDate {
  return localDateAt(device.now(), device.locale.timeZone());
}

/** The learner's date, which moves on at midnight even on a screen that stays open. */
export function useToday(): LocalDate {
  const device = useDevice();
  const [today, setToday] = useState(() => todayOn(device));

  useEffect(() => {
    const check = (): void => setToday(todayOn(device));
    const timer = setInterval(check, CHECK_EVERY_MS);
    const appState = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [device]);

  return today;
}

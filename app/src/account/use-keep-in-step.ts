import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/use-device';
import { useAccount } from './use-account';

/** Syncs, and tries waiting captures again, whenever the app comes to the front. */
export function useKeepInStep(): void {
  const { write, runs } = useAccount();
  const { locale } = useDevice();

  useEffect(() => {
    // Like every write, this one starts a sync.
    const sendTimeZone = (): void => void write({ kind: 'setTimeZone', timeZone: locale.timeZone() });
    sendTimeZone();
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      sendTimeZone();
      runs.resumeAll();
    });
    return () => appState.remove();
  }, [write, runs, locale]);
}

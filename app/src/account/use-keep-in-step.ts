import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/use-device';
import { useQuota } from '../quota/use-quota';
import { useAccount } from './use-account';
import { useIsPremium } from './use-me';

/** Syncs whenever the app comes to the front, and sends waiting captures when they may fit again. */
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

  const hasRuns = Boolean(useQuota()?.runsLeft);
  const isPremium = useIsPremium();
  useEffect(() => {
    if (hasRuns) runs.resumeAll();
  }, [runs, hasRuns, isPremium]);
}

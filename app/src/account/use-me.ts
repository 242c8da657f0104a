import {
  closestLanguage,
  isPremiumByCache,
  limitsFor,
  type Me,
  type Settings,
  type TierLimits,
} from '@homework/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '../device/use-device';
import { ME_KEY } from '../offline/small-queries';
import { settingsWithWrites } from '../offline/with-writes';
import { useOutboxWrites } from './use-account';

/** What the last sync said of the learner. It has no data before the first one. */
export function useMe(): UseQueryResult<Me> {
  return useQuery<Me>({ queryKey: ME_KEY, queryFn: skipToken });
}

/** Until then, an empty list does not mean that the learner has nothing. */
export function useHasSynced(): boolean {
  return useMe().isSuccess;
}

export function useSettings(): Settings {
  const { locale } = useDevice();
  const saved: Settings = useMe().data ?? {
    displayLanguage: closestLanguage(locale.languageTags()),
    defaultLevel: 'standard',
    reminderTime: null,
    timeZone: locale.timeZone(),
  };
  return settingsWithWrites(saved, useOutboxWrites());
}

export function useIsPremium(): boolean {
  const device = useDevice();
  const { data, dataUpdatedAt } = useMe();
  return data !== undefined && isPremiumByCache(data, new Date(dataUpdatedAt), device.now());
}

export function useLimits(): TierLimits {
  return limitsFor(useIsPremium());
}

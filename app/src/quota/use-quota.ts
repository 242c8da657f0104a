import { localDateAt, type Quota } from '@homework/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useLimits } from '../account/use-me';
import { useDevice } from '../device/use-device';
import { useToday } from '../device/use-today';
import { QUOTA_KEY } from '../offline/small-queries';

/** Today's quota as of the last sync, or null before the first. The server still decides every run. */
export function useQuota(): Quota | null {
  const today = useToday();
  const { locale } = useDevice();
  const { runsPerDay } = useLimits();
  const { data: synced, dataUpdatedAt } = useQuery<Quota>({ queryKey: QUOTA_KEY, queryFn: skipToken });
  if (!synced) return null;

  // What the server said today stands, even if the phone's clock is a day ahead of it.
  const wasHeardToday = localDateAt(new Date(dataUpdatedAt), locale.timeZone()) >= today;
  if (wasHeardToday || synced.date >= today) return synced;
  return { ...synced, date: today, runsLeft: runsPerDay, freeRunsUsed: 0, adRunsEarned: 0, adRunsUsed: 0 };
}

import type { Quota } from '@homework/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useLimits } from '../account/use-me';
import { useToday } from '../device/use-today';
import { QUOTA_KEY } from '../offline/small-queries';

/** Today's quota as of the last sync, or null before the first. The server still decides every run. */
export function useQuota(): Quota | null {
  const today = useToday();
  const { runsPerDay } = useLimits();
  const synced = useQuery<Quota>({ queryKey: QUOTA_KEY, queryFn: skipToken }).data;
  if (!synced || synced.date >= today) return synced ?? null;
  return { ...synced, date: today, runsLeft: runsPerDay, freeRunsUsed: 0, adRunsEarned: 0, adRunsUsed: 0 };
}

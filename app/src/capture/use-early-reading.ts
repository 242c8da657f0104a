import type { ReadingProgress } from '@homework/core';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../account/use-account';
import { useIsOnline } from '../device/use-device';
import { useQuota } from '../quota/use-quota';
import { readEarly } from '../runs/read-early';
import type { CapturePhotos } from './use-photos';

/** Has the photos sent and read while the learner picks a level. If it fails, Submit does it all again. */
export function useEarlyReading(
  { captureId, photos }: CapturePhotos,
  highPrecision: boolean,
): { status: ReadingProgress['status'] | undefined; error: Error | null } {
  const account = useAccount();
  const isOnline = useIsOnline();
  const hasRuns = useQuota()?.runsLeft !== 0;
  const { data, error } = useQuery({
    queryKey: ['early-reading', photos, highPrecision],
    queryFn: ({ signal }) => readEarly(account, { captureId, photos, highPrecision }, signal),
    enabled: isOnline && hasRuns && photos.length > 0,
  });
  return { status: data, error };
}

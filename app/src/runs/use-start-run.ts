import type { Quota, RunRequest } from '@homework/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { useSettings } from '../account/use-me';
import type { Photo } from '../device/photo-files';
import { useDevice } from '../device/use-device';
import { useStack } from '../navigation/routes';
import { QUOTA_KEY } from '../offline/small-queries';

type WithoutId<Request> = Request extends unknown ? Omit<Request, 'id'> : never;

interface NewRun {
  request: WithoutId<RunRequest>;
  /** For History, until the model has written one. */
  title: string;
  photos?: Photo[];
}

interface RunStarter {
  start(run: NewRun): Promise<void>;
  isStarting: boolean;
}

/** Starts a run, or shows the Quota sheet when none is left. */
export function useStartRun(onStarted: (result: { explanationId: string }) => void): RunStarter {
  const { t } = useTranslation();
  const { runs, sync, queries } = useAccount();
  const { newId, dialogs } = useDevice();
  const language = useSettings().displayLanguage;
  const navigation = useStack();
  const [isStarting, setIsStarting] = useState(false);
  // State is too slow to stop a double tap, which would cost two runs.
  const isBusy = useRef(false);

  // The phone's count may be stale, so only the server's word refuses. Offline, the run is queued.
  async function isOutOfRuns(): Promise<boolean> {
    const seemsOut = (): boolean => queries.getQueryData<Quota>(QUOTA_KEY)?.runsLeft === 0;
    return seemsOut() && (await sync.now()) && seemsOut();
  }

  async function start({ request, title, photos }: NewRun): Promise<void> {
    if (isBusy.current || !navigation.isFocused()) return;
    isBusy.current = true;
    setIsStarting(true);
    try {
      const isOut = await isOutOfRuns();
      // On bad signal that takes a while, and the learner may have thrown the capture away meanwhile.
      if (!navigation.isFocused()) return;
      if (isOut) return navigation.navigate('Quota');
      const id = newId();
      await runs.start({ ...request, id, language }, title, photos);
      onStarted({ explanationId: id });
    } catch {
      dialogs.tell({ title: t('sync.notStored'), message: t('sync.freeSpace') });
    } finally {
      isBusy.current = false;
      setIsStarting(false);
    }
  }

  return { start, isStarting };
}

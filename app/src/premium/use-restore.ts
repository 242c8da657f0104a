import type { Entitlement } from '@homework/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { problemKindOf } from '../api/api-problem';
import { useDevice } from '../device/use-device';

/** Restores purchases, and tells the learner what came of it. */
export function useRestore(): UseMutationResult<Entitlement, Error, void> {
  const { t } = useTranslation();
  const { api, sync } = useAccount();
  const { dialogs } = useDevice();
  const tell = (message: string): void => dialogs.tell({ title: t('premium.restore'), message });

  return useMutation({
    mutationFn: () => api.restorePurchases(),
    async onSuccess({ isPremium }) {
      await sync.now();
      tell(isPremium ? t('premium.restored') : t('premium.nothingToRestore'));
    },
    onError: (error) => tell(t(`problems.${problemKindOf(error)}`)),
  });
}

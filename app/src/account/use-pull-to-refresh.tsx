import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useDevice } from '../device/use-device';
import { useColors } from '../ui/theme';
import { useAccount } from './use-account';

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { t } = useTranslation();
  const { dialogs, network } = useDevice();
  const { sync, runs } = useAccount();
  const { accent } = useColors();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sync.now(),
    onSuccess(wentThrough) {
      runs.resumeAll();
      // Offline, the banner says so already.
      if (wentThrough || !network.getState().isOnline) return;
      dialogs.tell({ title: t('run.unanswered'), message: t('sync.later') });
    },
  });
  return (
    <RefreshControl refreshing={isPending} onRefresh={() => mutate()} tintColor={accent} colors={[accent]} />
  );
}

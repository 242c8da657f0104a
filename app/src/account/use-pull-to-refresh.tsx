import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../ui/theme';
import { useAccount } from './use-account';

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { sync, runs } = useAccount();
  const { accent } = useColors();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sync.now(),
    onSuccess: () => runs.resumeAll(),
  });
  return (
    <RefreshControl refreshing={isPending} onRefresh={() => mutate()} tintColor={accent} colors={[accent]} />
  );
}

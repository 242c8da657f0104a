import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount, useRecords } from '../account/use-account';
import { historyItems, type HistoryItem } from './history-items';

export function useHistory(): HistoryItem[] {
  const { explanations } = useRecords();
  const runs = useStore(useAccount().runs.milestones);
  return useMemo(() => historyItems(explanations, Object.values(runs)), [explanations, runs]);
}

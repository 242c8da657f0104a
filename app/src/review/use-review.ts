import type { MarkKind } from '@homework/core';
import { useMemo } from 'react';
import { useAccount, useRecords } from '../account/use-account';
import { useDevice } from '../device/use-device';
import { todayOn, useToday } from '../device/use-today';
import { dueToday } from './review-plan';

export function useDueToday(): string[] {
  const records = useRecords();
  const today = useToday();
  return useMemo(() => dueToday(records, today), [records, today]);
}

/** Logs a mark, unless it was made today already: a second one would advance the stage with no time passed. */
export function useMark(): (explanationId: string, kind: MarkKind) => void {
  const { write, records } = useAccount();
  const device = useDevice();
  return (explanationId, kind) => {
    const localDate = todayOn(device);
    const marks = records.getState().markLogs.get(explanationId)?.marks ?? [];
    if (marks.some((mark) => mark.kind === kind && mark.localDate === localDate)) return;
    void write({ kind: 'mark', mark: { id: device.newId(), explanationId, kind, localDate } });
  };
}

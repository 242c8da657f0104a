import { belongsInHistory, type ExplanationSummary } from '@homework/core';
import { retriedIdOf, type RunProgress, type RunStage } from '../runs/run';

export interface HistoryItem extends Pick<
  ExplanationSummary,
  'id' | 'title' | 'subject' | 'bookmarked' | 'createdAt'
> {
  state: 'waiting' | 'working' | 'failed' | 'done';
  isAnotherAngle: boolean;
}

const STATE_BY_STAGE: Record<Exclude<RunStage, 'cancelled'>, HistoryItem['state']> = {
  pending: 'waiting',
  uploading: 'working',
  ocr: 'working',
  explaining: 'working',
  failed: 'failed',
  done: 'done',
};

/** Synced explanations and this phone's own runs as one list, newest first. */
export function historyItems(
  synced: ReadonlyMap<string, ExplanationSummary>,
  runs: RunProgress[],
): HistoryItem[] {
  const running = runs.filter(({ run }) => synced.get(run.id)?.status !== 'done');
  const runningIds = new Set(running.map(({ run }) => run.id));
  const retriedIds = runs.filter(({ stage }) => stage !== 'cancelled').map(({ run }) => retriedIdOf(run));
  const settled = [...synced.values()].filter(({ id }) => !runningIds.has(id) && !retriedIds.includes(id));
  return [...running.flatMap(itemsOfRun), ...settled.filter(belongsInHistory).map(itemOfSummary)].sort(
    (a, b) => (a.createdAt < b.createdAt ? 1 : -1),
  );
}

function itemOfSummary(summary: ExplanationSummary): HistoryItem {
  const { id, title, subject, bookmarked, createdAt, status, parentExplanationId } = summary;
  const state = status === 'done' || status === 'failed' ? status : 'working';
  return { id, title, subject, bookmarked, createdAt, state, isAnotherAngle: parentExplanationId !== null };
}

function itemsOfRun({ run, stage, explanation }: RunProgress): HistoryItem[] {
  if (stage === 'cancelled') return [];
  if (explanation) return belongsInHistory(explanation) ? [itemOfSummary(explanation)] : [];
  const { id, title, createdAt } = run;
  return [
    {
      id,
      title,
      createdAt,
      subject: '',
      bookmarked: false,
      state: STATE_BY_STAGE[stage],
      isAnotherAngle: false,
    },
  ];
}

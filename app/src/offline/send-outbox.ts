import type { Api } from '../api/api';
import { ApiProblem, isPassing, problemKindOf, type ProblemKind } from '../api/api-problem';
import type { Write } from '../api/writes';
import type { Outbox } from './outbox';

export interface SendParts {
  api: Api;
  outbox: Outbox;
  /** Told once a sync for each reason for which writes were undone. */
  onRefused(reason: ProblemKind): void;
}

/** A write that has to wait holds up only the later ones of its lane, which may build on it. */
const LANES: Record<Write['kind'], string> = {
  editSettings: 'settings',
  setTimeZone: 'settings',
  redeemAd: 'ads',
  cancelRun: 'runs',
  answer: 'quizzes',
  bookmark: 'library',
  mark: 'library',
  deleteExplanation: 'library',
  createBook: 'library',
  editBook: 'library',
  deleteBook: 'library',
  addPage: 'library',
  orderPages: 'library',
  removePage: 'library',
};

const REMOVALS: Write['kind'][] = ['cancelRun', 'deleteExplanation', 'deleteBook', 'removePage'];

/** Sends the writes in the order in which they were made. Rejects if any must be tried again. */
export async function sendOutbox({ api, outbox, onRefused }: SendParts): Promise<void> {
  const told = new Set<ProblemKind>();
  const waitingLanes = new Set<string>();

  for (const entry of outbox.unsent()) {
    const { kind } = entry.write;
    if (waitingLanes.has(LANES[kind])) continue;
    const problem = await api.write(entry.write).then(() => null, problemKindOf);

    if (problem === null) {
      await outbox.markAccepted(entry);
    } else if (problem === 'no_answer') {
      throw new ApiProblem(problem);
    } else if (isPassing(problem)) {
      waitingLanes.add(LANES[kind]);
    } else {
      await outbox.dropRefused(entry);
      const wasAlreadyGone = problem === 'not_found' && REMOVALS.includes(kind);
      if (wasAlreadyGone || told.has(problem)) continue;
      told.add(problem);
      onRefused(problem);
    }
  }
  if (waitingLanes.size > 0) throw new ApiProblem('busy');
}

import type { SyncPage } from '@homework/core';
import { takeWhile } from 'es-toolkit';
import type { Scope } from '../account/with-learner';
import { findBooks } from '../books/find-books';
import type { Row } from '../db/tables';
import { findExplanations, toExplanation } from '../explanations/find-explanation';
import { findThreads } from '../follow-ups/find-follow-ups';
import { findMarks } from '../marks/marks';
import { findQuizzes } from '../quizzes/find-quiz';
import type { ChangeKind } from './changes';

type Change = Omit<Row<'changes'>, 'userId'>;

// Rough sizes, in marks. A page holds 50 explanations or 500 marks.
const PAGE_SIZE = 500;
const SIZES: Partial<Record<ChangeKind, number>> = { explanation: 10, thread: 5, book: 5, quiz: 3 };

function onePageOf(changes: Change[]): Change[] {
  let size = 0;
  return takeWhile(changes, ({ kind, deleted }) => {
    size += deleted ? 1 : (SIZES[kind] ?? 1);
    return size <= PAGE_SIZE;
  });
}

async function readPage(scope: Scope, after: number): Promise<SyncPage> {
  const waiting = await scope.db
    .selectFrom('changes')
    .select(['kind', 'recordId', 'revision', 'deleted'])
    .where('userId', '=', scope.userId)
    .where('revision', '>', after)
    .orderBy('revision')
    .limit(PAGE_SIZE + 1)
    .execute();
  const changes = onePageOf(waiting);
  const idsOf = (kind: ChangeKind, { deleted } = { deleted: false }): string[] =>
    changes
      .filter((change) => change.kind === kind && change.deleted === deleted)
      .map(({ recordId }) => recordId);

  async function changed<Item>(
    kind: ChangeKind,
    find: (scope: Scope, ids: string[]) => Promise<Item[]>,
  ): Promise<Item[]> {
    const ids = idsOf(kind);
    return ids.length > 0 ? find(scope, ids) : [];
  }

  return {
    cursor: changes.at(-1)?.revision ?? after,
    more: waiting.length > changes.length,
    explanations: (await changed('explanation', findExplanations)).map(toExplanation),
    threads: await changed('thread', findThreads),
    quizzes: await changed('quiz', findQuizzes),
    books: await changed('book', findBooks),
    marks: await changed('mark', findMarks),
    deletedExplanationIds: idsOf('explanation', { deleted: true }),
    deletedBookIds: idsOf('book', { deleted: true }),
  };
}

/** Reads the changes and their records from one snapshot. */
export function findSyncPage({ db, userId }: Scope, after: number): Promise<SyncPage> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => readPage({ db: snapshot, userId }, after));
}

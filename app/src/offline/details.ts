import type { Explanation, Quiz, SyncPage, Thread } from '@homework/core';
import type { QueryClient } from '@tanstack/react-query';
import type { AccountStorage } from './account-storage';

export interface DetailKinds {
  explanation: Explanation;
  thread: Thread;
  quiz: Quiz;
}
export type DetailKind = keyof DetailKinds;

const KINDS: DetailKind[] = ['explanation', 'thread', 'quiz'];

export const detailKey = (kind: DetailKind, explanationId: string): string => `${kind}/${explanationId}`;

/** The large records of each explanation. Each has a key of its own, and is read when a screen needs it. */
export class Details {
  constructor(
    private readonly storage: AccountStorage,
    private readonly queries: QueryClient,
  ) {}

  read<Kind extends DetailKind>(kind: Kind, explanationId: string): Promise<DetailKinds[Kind] | null> {
    return this.storage.read(detailKey(kind, explanationId));
  }

  async save({ explanations, threads, quizzes }: SyncPage): Promise<void> {
    const entries = [
      ...explanations.map((detail) => ({ key: detailKey('explanation', detail.id), detail })),
      ...threads.map((detail) => ({ key: detailKey('thread', detail.explanationId), detail })),
      ...quizzes.map((detail) => ({ key: detailKey('quiz', detail.explanationId), detail })),
    ];
    await this.storage.write(entries.map(({ key, detail }) => [key, detail]));
    for (const { key, detail } of entries) this.show(key, detail);
  }

  async remove(explanationIds: string[]): Promise<void> {
    const keys = explanationIds.flatMap((id) => KINDS.map((kind) => detailKey(kind, id)));
    await this.storage.remove(keys);
    for (const key of keys) this.show(key, null);
  }

  /** Whether a screen is showing this record, or waiting for it. */
  isOpen(kind: DetailKind, explanationId: string): boolean {
    return this.queries.getQueryState([detailKey(kind, explanationId)]) !== undefined;
  }

  /** Hands a record to the screens that have it open, unless a long poll gave them a later version. */
  show(key: string, detail: DetailKinds[DetailKind] | null): void {
    const open = this.queries.getQueryState<{ version?: number } | null>([key]);
    const isOlder = detail && 'version' in detail && detail.version < (open?.data?.version ?? 0);
    if (open && !isOlder) this.queries.setQueryData([key], detail);
  }
}

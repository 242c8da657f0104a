import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Write } from '../api/writes';
import { detailKey, type DetailKind, type DetailKinds } from '../offline/details';
import { inOrderMade } from '../offline/outbox';
import type { Records } from '../offline/records';
import type { Account } from './account';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('Nobody is signed in');
  return account;
}

export function useRecords(): Records {
  return useStore(useAccount().records);
}

export function useOutboxWrites(): Write[] {
  const entries = useStore(useAccount().outbox.entries);
  return useMemo(() => inOrderMade(entries).map((entry) => entry.write), [entries]);
}

/** A large record from the phone's copy, or null if the copy lacks it. Sync keeps it fresh. */
export function useDetail<Kind extends DetailKind>(
  kind: Kind,
  explanationId: string,
): UseQueryResult<DetailKinds[Kind] | null> {
  const { details } = useAccount();
  return useQuery({
    queryKey: [detailKey(kind, explanationId)],
    queryFn: () => details.read(kind, explanationId),
    staleTime: Infinity,
  });
}

export const SignOutContext = createContext<() => Promise<void>>(() => Promise.resolve());

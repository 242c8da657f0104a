import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { noop } from 'es-toolkit';
import type { AccountStorage } from './account-storage';

const SMALL = 'small';

export const ME_KEY = [SMALL, 'me'];
export const QUOTA_KEY = [SMALL, 'quota'];
export const OFFERS_KEY = [SMALL, 'offers'];

const isWorthStoring = ({ queryKey, state }: Query): boolean =>
  queryKey[0] === SMALL && state.data !== undefined;

/** An account's query cache, with the small queries restored from storage and stored as they change. */
export async function openQueries(storage: AccountStorage): Promise<QueryClient> {
  // The API client does the retrying, and most queries read the phone's storage, which needs no network.
  const options = { retry: false, networkMode: 'always' } as const;
  // Only the small queries outlive their screens.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { ...options, gcTime: 0 }, mutations: options },
  });
  queryClient.setQueryDefaults([SMALL], { gcTime: Infinity });

  const [, restored] = persistQueryClient({
    queryClient,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isWorthStoring },
    persister: createAsyncStoragePersister({
      key: 'queries',
      throttleTime: 0,
      storage: {
        getItem: (key) => storage.read<string>(key),
        setItem: (key, value) => storage.write([[key, value]]),
        removeItem: (key) => storage.remove([key]),
      },
    }),
  });
  // The next sync brings these queries again, so losing them must not keep the learner out.
  await restored.catch(noop);
  return queryClient;
}

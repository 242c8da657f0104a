import type { Offer } from '@homework/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../account/use-account';
import { OFFERS_KEY } from '../offline/small-queries';

export function useOffers(): UseQueryResult<Offer[]> {
  const { api } = useAccount();
  return useQuery({ queryKey: OFFERS_KEY, queryFn: () => api.getOffers() });
}

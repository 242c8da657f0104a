import { create, isCancel, type AxiosRequestConfig, type CreateAxiosDefaults, type Method } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { ApiProblem, problemKindOf } from './api-problem';

const TIMEOUT_MS = 15_000;
const RETRIES = 2;

export type SessionEnd = 'unauthorized' | 'account_deleted';

interface Credentials {
  token: string;
  onEnded(reason: SessionEnd): void;
}

/** Sends one call, and resolves with the reply's body or rejects with an `ApiProblem`. */
export type Send = (method: Method, url: string, request?: AxiosRequestConfig) => Promise<unknown>;

export function createSend(server: CreateAxiosDefaults, credentials?: Credentials): Send {
  const http = create({ timeout: TIMEOUT_MS, ...server });
  if (credentials) http.defaults.headers.common.Authorization = `Bearer ${credentials.token}`;

  // Every write carries its own id, so it is as safe to repeat as a read.
  axiosRetry(http, {
    retries: RETRIES,
    retryDelay: exponentialDelay,
    shouldResetTimeout: true,
    retryCondition: (error) => !error.response && !isCancel(error),
  });

  return async (method, url, request) => {
    try {
      const reply = await http.request<unknown>({ ...request, method, url });
      return reply.data;
    } catch (cause) {
      const kind = problemKindOf(cause);
      if (kind === 'unauthorized' || kind === 'account_deleted') credentials?.onEnded(kind);
      throw new ApiProblem(kind, { cause });
    }
  };
}

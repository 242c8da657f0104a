import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { LearnerTransaction, Scope } from '../account/with-learner';

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The signed-in learner who is asking. */
export interface Caller extends Scope {
  sessionId: string;
  /** `withLearner`, for this learner. */
  write<Result>(write: (tx: LearnerTransaction) => Promise<Result>): Promise<Result>;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need a token. */
    caller: Caller;
  }
}

export const NO_CONTENT = { 204: z.undefined() };

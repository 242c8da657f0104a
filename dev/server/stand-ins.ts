import cors from '@fastify/cors';
import type { Services } from '../../server/src/services';
import { trustingAdVerifier } from './ad-verifier';
import { createInstantSubscriptions } from './instant-subscriptions';

const METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];

/** What the dev server and the tests' server both hand in. */
export const STAND_INS: Pick<Services, 'createSubscriptions' | 'adVerifier' | 'extendApi'> = {
  createSubscriptions: createInstantSubscriptions,
  adVerifier: trustingAdVerifier,
  // The browser preview is served from another port. A phone needs no CORS.
  extendApi: (api) => api.register(cors, { methods: METHODS, maxAge: 3600 }),
};

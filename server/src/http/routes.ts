import { sql } from 'kysely';
import { z } from 'zod';
import { accountRoutes } from '../account/account-routes';
import { adRoutes } from '../ads/ad-routes';
import { requireSession, signInRoutes, signOutRoute } from '../auth/auth-routes';
import { bookRoutes } from '../books/book-routes';
import { captureRoutes } from '../captures/capture-routes';
import type { Context } from '../context';
import { eventRoutes } from '../events/event-routes';
import { explanationRoutes } from '../explanations/explanation-routes';
import { followUpRoutes } from '../follow-ups/follow-up-routes';
import { historyRoutes } from '../history/history-routes';
import { markRoutes } from '../marks/mark-routes';
import { createEntitlements } from '../premium/entitlements';
import { subscriptionRoutes } from '../premium/subscription-routes';
import { quizRoutes } from '../quizzes/quiz-routes';
import { quotaRoutes } from '../quota/quota-routes';
import { runRoutes } from '../runs/run-routes';
import { syncRoutes } from '../sync/sync-routes';
import type { Api } from './api';

const Health = z.object({ status: z.literal('ok') });

export function addRoutes(api: Api, context: Context): void {
  const subscriptions = context.createSubscriptions(createEntitlements(context));

  api.get('/health', { schema: { security: [], response: { 200: Health } } }, async () => {
    await sql`select 1`.execute(context.db);
    return { status: 'ok' as const };
  });
  api.get('/openapi.json', { schema: { security: [] } }, () => api.swagger());
  signInRoutes(api, context);

  api.register(async (signedIn: Api) => {
    requireSession(signedIn, context);
    signOutRoute(signedIn);
    accountRoutes(signedIn, subscriptions);
    subscriptionRoutes(signedIn, subscriptions);
    quotaRoutes(signedIn, context);
    adRoutes(signedIn, context);
    captureRoutes(signedIn, context);
    runRoutes(signedIn);
    explanationRoutes(signedIn, context);
    historyRoutes(signedIn);
    followUpRoutes(signedIn, context);
    quizRoutes(signedIn, context);
    bookRoutes(signedIn);
    markRoutes(signedIn);
    syncRoutes(signedIn);
    eventRoutes(signedIn);
  });
}

import { Email, Plan } from '@homework/core';
import { z } from 'zod';
import { systemClock } from './clock';
import { requireDatabase } from './db/connect';
import { openDatabase } from './db/database';
import { createLog } from './log';
import { createEntitlements } from './premium/entitlements';
import { PLAN_DAYS } from './premium/subscriptions';
import { readSettings, ServerSettings } from './startup/settings';
import { runProgram, StartupError } from './startup/startup-error';

const Arguments = z.tuple([Email, Plan, z.coerce.number().int().min(0).max(36_500).optional()]);

runProgram(async () => {
  const { data } = Arguments.safeParse(process.argv.slice(2));
  if (!data) throw new StartupError('Usage: npm run grant-premium -- <email> <monthly|annual> [days]');
  const [email, plan, days = PLAN_DAYS[plan]] = data;

  const { DATABASE_URL } = readSettings(ServerSettings.pick({ DATABASE_URL: true }), process.env);
  await requireDatabase(DATABASE_URL);
  await using db = openDatabase(DATABASE_URL, 1, createLog('error'));

  const learner = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  if (!learner) throw new StartupError(`${email} has no account. It is made at the first sign-in.`);
  const { premiumExpiresAt } = await createEntitlements({ db, clock: systemClock }).grant(
    learner.id,
    plan,
    days,
  );
  console.log(`${email} has ${plan} premium until ${premiumExpiresAt}.`);
});

import { type LocalDate, localDateAt, type Quota } from '@homework/core';
import type { LearnerTransaction, Standing } from '../account/with-learner';
import type { Allowance, Row } from '../db/tables';
import { Refusal } from '../refusal';

type Charge = Pick<Row<'explanations'>, 'chargedDate' | 'chargedAllowance'>;

const UNUSED_DAY = { freeRunsUsed: 0, adRunsEarned: 0, adRunsUsed: 0, premiumRunsUsed: 0 };

/** A date has one row, so it is granted once however the learner's time zone moves. */
export async function findQuota(standing: Standing): Promise<Quota> {
  const { db, userId, learner, now, isPremium, limits, adVerifier } = standing;
  const date = localDateAt(now, learner.timeZone);
  const stored = await db
    .selectFrom('dailyQuotas')
    .selectAll()
    .where('userId', '=', userId)
    .where('date', '=', date)
    .executeTakeFirst();
  const { freeRunsUsed, adRunsEarned, adRunsUsed, premiumRunsUsed } = stored ?? UNUSED_DAY;
  const runsLeft = isPremium
    ? limits.runsPerDay - premiumRunsUsed
    : limits.runsPerDay - freeRunsUsed + adRunsEarned - adRunsUsed;
  const adsOffered = !isPremium && adVerifier !== null;
  return { date, runsLeft, freeRunsUsed, adRunsEarned, adRunsUsed, adsOffered };
}

export async function addToQuota(
  { db, userId }: LearnerTransaction,
  date: LocalDate,
  counter: Allowance | 'adRunsEarned',
  amount: number,
): Promise<void> {
  await db
    .insertInto('dailyQuotas')
    .values({ userId, date, [counter]: amount })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'date'])
        .doUpdateSet((eb) => ({ [counter]: eb(`dailyQuotas.${counter}`, '+', amount) })),
    )
    .execute();
}

export async function requireRunLeft(tx: LearnerTransaction): Promise<Quota> {
  const quota = await findQuota(tx);
  if (quota.runsLeft > 0) return quota;
  throw tx.isPremium
    ? new Refusal('fair_use_reached', `Today's fair-use ceiling of ${tx.limits.runsPerDay} runs is reached.`)
    : new Refusal('no_runs_left', 'No runs are left today.');
}

function nextAllowance({ isPremium, limits }: Standing, quota: Quota): Allowance {
  if (isPremium) return 'premiumRunsUsed';
  return quota.freeRunsUsed < limits.runsPerDay ? 'freeRunsUsed' : 'adRunsUsed';
}

export async function chargeRun(tx: LearnerTransaction): Promise<Charge> {
  const quota = await requireRunLeft(tx);
  const allowance = nextAllowance(tx, quota);
  await addToQuota(tx, quota.date, allowance, 1);
  return { chargedDate: quota.date, chargedAllowance: allowance };
}

/** Gives the run back to the day and the allowance that paid for it. */
export async function refundRun(
  tx: LearnerTransaction,
  { chargedDate, chargedAllowance }: Charge,
): Promise<void> {
  if (chargedDate && chargedAllowance) await addToQuota(tx, chargedDate, chargedAllowance, -1);
}

import type { Entitlement, Me, SettingsEdit } from '@homework/core';
import { keyedHash } from '../auth/keyed-hash';
import { learnerFolder, removePath } from '../captures/photo-files';
import type { Row } from '../db/tables';
import { dropJobs } from '../jobs/job-table';
import { winningEdits } from '../sync/last-write-wins';
import { entitlementOf, type LearnerTransaction } from './with-learner';

export function toMe(learner: Row<'users'>, entitlement: Entitlement): Me {
  return { ...learner, ...entitlement, createdAt: learner.createdAt.toISOString() };
}

export async function editSettings(tx: LearnerTransaction, { at, ...settings }: SettingsEdit): Promise<Me> {
  const edits = winningEdits(tx.learner, settings, { at, now: tx.now });
  if (edits) await tx.db.updateTable('users').set(edits).where('id', '=', tx.userId).execute();
  const learner = { ...tx.learner, ...edits };
  return toMe(learner, entitlementOf(learner, tx.now));
}

export async function deleteAccount(tx: LearnerTransaction): Promise<void> {
  const addressHash = keyedHash(tx.config, tx.learner.email);
  await dropJobs(tx, {});
  await tx.db.deleteFrom('signInCodes').where('addressHash', '=', addressHash).execute();
  await tx.db.deleteFrom('rateLimits').where('subject', 'in', [tx.userId, addressHash]).execute();
  // Every other row follows by cascade.
  await tx.db.deleteFrom('users').where('id', '=', tx.userId).execute();
  await removePath(learnerFolder(tx));
}

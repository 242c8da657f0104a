import { onTestFinished, vi } from 'vitest';
import { openAccount } from '../../app/src/account/account';
import type { TestHandset } from './test-handset';
import type { Session } from '@homework/core';

/** Launches the app's data layer, without its screens. An earlier launch on the handset is killed. */
export async function launchAccount(handset: TestHandset, session: Session) {
  const listeners = { onSessionEnded: vi.fn(), onWriteRefused: vi.fn(), onStorageFailed: vi.fn() };
  const account = await openAccount(handset.launch(), session, listeners);
  onTestFinished(account.close);
  return { ...account, ...listeners };
}

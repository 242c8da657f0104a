import { Session } from '@homework/core';
import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type { SessionEnd } from '../api/http';
import type { Device } from '../device/device';
import { openAccount, type Account } from './account';

type SessionState =
  | { status: 'opening' }
  | { status: 'unopenable' }
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'signedIn'; account: Account };

/** Who is signed in on this phone. */
export class Sessions {
  readonly state = createStore<SessionState>(() => ({ status: 'opening' }));

  constructor(private readonly device: Device) {}

  async restore(): Promise<void> {
    try {
      const stored = await this.device.sessionStore.read();
      if (stored) await this.open(Session.parse(JSON.parse(stored)));
      else this.become({ status: 'signedOut', hasExpired: false });
    } catch {
      // Going on without what is stored would overwrite it, unsent work included.
      this.become({ status: 'unopenable' });
    }
  }

  async signIn(session: Session): Promise<void> {
    await this.device.sessionStore.write(JSON.stringify(session));
    await this.open(session);
  }

  /** Leaves nothing of the account on the phone. */
  async signOut(account: Account): Promise<void> {
    const photoIds = account.runs.unsent().flatMap((run) => run.submission?.photoIds ?? []);
    await this.device.sessionStore.clear();
    await Promise.all([account.storage.wipe(), ...photoIds.map((id) => this.device.photoFiles.remove(id))]);
    this.become({ status: 'signedOut', hasExpired: false });
    await Promise.all([this.device.reminders.replaceAll([]), this.device.clearTemporaryFiles()]);
  }

  close(): void {
    this.become({ status: 'opening' });
  }

  private async open(session: Session): Promise<void> {
    const { dialogs } = this.device;
    const account = await openAccount(this.device, session, {
      onSessionEnded: (reason) => void this.end(account, reason),
      onWriteRefused: (reason) => dialogs.tell({ title: t('sync.undone'), message: t(`problems.${reason}`) }),
      onStorageFailed: () => dialogs.tell({ title: t('sync.notStored'), message: t('sync.freeSpace') }),
    });
    this.become({ status: 'signedIn', account });
  }

  private async end(account: Account, reason: SessionEnd): Promise<void> {
    if (this.account() !== account) return;
    if (reason === 'account_deleted') return this.signOut(account);
    // The copy and the outbox are kept for when the learner signs in again.
    this.become({ status: 'signedOut', hasExpired: true });
    await this.device.sessionStore.clear();
  }

  private become(next: SessionState): void {
    this.account()?.close();
    this.state.setState(next, true);
  }

  private account(): Account | null {
    const state = this.state.getState();
    return state.status === 'signedIn' ? state.account : null;
  }
}

import type { Network } from '../device/network';

const FIRST_RETRY_MS = 2000;
const IDLE_MS = 60_000;

/** Runs one sync at a time: when asked, once a minute, and sooner after a failure. */
export class SyncLoop {
  private running: Promise<boolean> = Promise.resolve(true);
  private next: Promise<boolean> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private isStopped = false;

  constructor(
    private readonly syncOnce: () => Promise<void>,
    private readonly network: Network,
  ) {}

  /** Resolves after a sync that began after this call, with whether that sync went through. */
  now(): Promise<boolean> {
    this.next ??= this.running.then(() => {
      this.next = null;
      this.running = this.attempt();
      return this.running;
    });
    return this.next;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async attempt(): Promise<boolean> {
    if (this.isStopped || !this.network.getState().isOnline) return false;
    try {
      await this.syncOnce();
      this.failures = 0;
      this.againIn(IDLE_MS);
      return true;
    } catch {
      this.againIn(Math.min(FIRST_RETRY_MS * 2 ** this.failures, IDLE_MS));
      this.failures += 1;
      return false;
    }
  }

  private againIn(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped) this.timer = setTimeout(() => void this.now(), delayMs);
  }
}

import {
  clipToCharacters,
  TEXT_LIMITS,
  type EventName,
  type ExplanationSummary,
  type RunRequest,
} from '@homework/core';
import { omit } from 'es-toolkit';
import { createActor, type Actor } from 'xstate';
import { createStore } from 'zustand/vanilla';
import { isBadPhoto, needsPremium, needsRun } from '../api/api-problem';
import type { Change } from '../api/writes';
import type { Device } from '../device/device';
import type { Photo } from '../device/photo-files';
import type { SyncLoop } from '../offline/sync-loop';
import type { Standing } from '../offline/sync-once';
import type { Run, RunProgress } from './run';
import { progressOf, runMachine } from './run-machine';
import type { StoredRuns } from './stored-runs';
import type { SubmitParts } from './submit-run';

interface RunsParts extends SubmitParts {
  device: Pick<Device, 'photoFiles' | 'network' | 'now'>;
  stored: StoredRuns;
  sync: SyncLoop;
  write(change: Change): Promise<void>;
  report(event: EventName): void;
}

/** Keeps one machine going for each run whose outcome the phone's copy does not hold yet. */
export class Runs {
  readonly progress = createStore<Record<string, RunProgress>>(() => ({}));
  /** The same, but told only of new stages, so that lists are not redrawn for each streamed word. */
  readonly milestones = createStore<Record<string, RunProgress>>(() => ({}));
  private readonly actors = new Map<string, Actor<typeof runMachine>>();
  private isStopped = false;

  constructor(private readonly parts: RunsParts) {
    for (const run of parts.stored.all()) this.drive(run);
  }

  /** Resolves once the run is safe on the phone. It goes on from there by itself. */
  async start(request: RunRequest, title: string, photos: Photo[] = []): Promise<void> {
    const { device, stored } = this.parts;
    const run: Run = {
      id: request.id,
      title: clipToCharacters(title, TEXT_LIMITS.explanationTitle),
      createdAt: device.now().toISOString(),
      submission: { request, photoIds: photos.map((photo) => photo.id) },
      wentUnanswered: false,
    };
    await stored.add(run, photos);
    this.drive(run);
  }

  resume(id: string): void {
    this.tell(id, 'resume');
  }

  /** For when the connection is back, or the learner asks for another try. */
  resumeAll(): void {
    for (const { run, heldBy } of Object.values(this.progress.getState())) {
      if (!isBadPhoto(heldBy)) this.resume(run.id);
    }
  }

  /** Sends the runs for which a new day, a refund, an ad or a purchase has made room. */
  resumeWhatFits({ runsLeft, isPremium }: Standing): void {
    if (runsLeft === 0) return;
    for (const { run, heldBy } of Object.values(this.progress.getState())) {
      if (needsRun(heldBy) || (isPremium && needsPremium(heldBy))) this.resume(run.id);
    }
  }

  /** The cancel is queued for an unsent run too, as an earlier submit may have arrived unanswered. */
  async cancel(id: string): Promise<void> {
    this.tell(id, 'cancel');
    await this.parts.write({ kind: 'cancelRun', explanationId: id });
    await this.parts.stored.remove(id);
  }

  /** Deletes an explanation, however far its run has come. */
  async delete(id: string): Promise<void> {
    // Its submit may still be on the way, and only a cancel stops one that has not arrived.
    if (this.parts.stored.get(id)?.submission) await this.cancel(id);
    await this.parts.write({ kind: 'deleteExplanation', explanationId: id });
    await this.forget(id);
  }

  async forget(id: string): Promise<void> {
    this.actors.get(id)?.stop();
    this.actors.delete(id);
    for (const store of [this.progress, this.milestones]) store.setState((runs) => omit(runs, [id]), true);
    await this.parts.stored.remove(id);
  }

  endedIds(): string[] {
    return [...this.actors.keys()].filter((id) => !this.isActive(id));
  }

  /** After a sync: lets go of the runs that had ended before it, and follows those of other devices. */
  catchUp(endedIds: string[], synced: ReadonlyMap<string, ExplanationSummary>): void {
    if (this.isStopped) return;
    for (const id of endedIds) {
      // An unanswered run stays, with Retry, unless the server turns out to have seen it to its end.
      const status = synced.get(id)?.status;
      const endedOnServer = status === 'done' || status === 'failed';
      if (endedOnServer || !this.parts.stored.get(id)?.wentUnanswered) void this.forget(id);
    }
    for (const { id, status, title, createdAt } of synced.values()) {
      if (status !== 'pending' || this.actors.has(id)) continue;
      this.drive({ id, title, createdAt, submission: null, wentUnanswered: false });
    }
  }

  unsent(): Run[] {
    return this.parts.stored.all().filter((run) => run.submission !== null);
  }

  stop(): void {
    this.isStopped = true;
    for (const actor of this.actors.values()) actor.stop();
  }

  private drive(run: Run): void {
    const actions = {
      onAccepted: () => this.noteAccepted(run),
      onUnanswered: () => void this.noteUnanswered(run),
      onFailed: () => this.parts.report('run_failed'),
    };
    const actor = createActor(runMachine.provide({ actions }), { input: { run, parts: this.parts } });
    this.actors.set(run.id, actor);
    actor.subscribe({
      next: (snapshot) => this.show(progressOf(snapshot)),
      complete: () => void this.parts.sync.now(),
    });
    actor.start();
  }

  private show(progress: RunProgress): void {
    const { id } = progress.run;
    this.progress.setState({ [id]: progress });
    if (this.milestones.getState()[id]?.stage !== progress.stage)
      this.milestones.setState({ [id]: progress });
  }

  private isActive(id: string): boolean {
    return this.actors.get(id)?.getSnapshot().status === 'active';
  }

  private tell(id: string, type: 'resume' | 'cancel'): void {
    if (this.isActive(id)) this.actors.get(id)?.send({ type });
  }

  private noteAccepted(run: Run): void {
    this.parts.report('run_started');
    void this.parts.sync.now();
    void this.parts.stored.noteAccepted(run);
  }

  private async noteUnanswered(run: Run): Promise<void> {
    await this.parts.stored.noteUnanswered(run);
    await this.parts.write({ kind: 'cancelRun', explanationId: run.id });
  }
}

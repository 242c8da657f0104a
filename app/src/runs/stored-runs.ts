import { noop } from 'es-toolkit';
import type { Photo, PhotoFiles } from '../device/photo-files';
import type { Collection } from '../offline/collection';
import type { Run } from './run';

/**
 * The runs that outlive the app, with their photos. Only `add` rejects on a full phone. If a later change
 * is lost, the next launch submits the run again under the same id, which the server takes for a repeat.
 */
export class StoredRuns {
  constructor(
    private readonly runs: Collection<Run>,
    private readonly photoFiles: PhotoFiles,
  ) {}

  all(): Run[] {
    return [...this.runs.getState().values()];
  }

  get(id: string): Run | undefined {
    return this.runs.getState().get(id);
  }

  async add(run: Run, photos: Photo[]): Promise<void> {
    await Promise.all(photos.map((photo) => this.photoFiles.keep(photo)));
    try {
      await this.runs.change({ put: [run] });
    } catch (error) {
      // The learner will submit again, so this one must not reach storage along with a later run.
      await this.remove(run.id);
      throw error;
    }
  }

  noteUnanswered(run: Run): Promise<void> {
    return this.runs.change({ put: [{ ...run, wentUnanswered: true }] }).catch(noop);
  }

  noteAccepted(run: Run): Promise<void> {
    return this.removePhotosAfter(this.runs.change({ put: [{ ...run, submission: null }] }), run);
  }

  async remove(id: string): Promise<void> {
    const run = this.get(id);
    if (run) await this.removePhotosAfter(this.runs.change({ remove: [id] }), run);
  }

  private async removePhotosAfter(stored: Promise<void>, { submission }: Run): Promise<void> {
    const photoIds = submission?.photoIds ?? [];
    await stored.then(() => Promise.all(photoIds.map((id) => this.photoFiles.remove(id)))).catch(noop);
  }
}

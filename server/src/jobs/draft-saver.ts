import { delay } from 'es-toolkit';
import type { Attempt } from './task';

const PAUSE_MS = 200;

/** Saves the first draft at once and then the latest a few times a second, never two at a time. */
export function createDraftSaver<Draft>(
  { signal, log }: Attempt,
  save: (draft: Draft) => Promise<unknown>,
): (draft: Draft) => void {
  let unsaved: Draft | null = null;
  let isSaving = false;

  async function saveUntilCaughtUp(): Promise<void> {
    isSaving = true;
    while (unsaved !== null && !signal.aborted) {
      const draft = unsaved;
      unsaved = null;
      // Each draft holds all the text so far, so a lost one costs nothing.
      await save(draft).catch((err: unknown) => log.warn({ err }, 'A draft was not saved'));
      await delay(PAUSE_MS);
    }
    isSaving = false;
  }

  return (draft) => {
    unsaved = draft;
    if (!isSaving) void saveUntilCaughtUp();
  };
}

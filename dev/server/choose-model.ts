import { createHostedStudyModel } from '../../server/src/model/hosted-study-model';
import { ModelSettings } from '../../server/src/model/model-settings';
import type { StudyModel } from '../../server/src/model/study-model';
import { readSettings } from '../../server/src/startup/settings';
import { createCannedStudyModel } from '../../test/support/canned-study-model';

export function chooseModel(environment: NodeJS.ProcessEnv): { model: StudyModel; description: string } {
  const url = environment.MODEL_URL?.trim();
  if (!url) {
    const description = 'the canned model, which gives sample text (set MODEL_URL for a real one)';
    return { model: createCannedStudyModel({ wordDelayMs: 25 }), description };
  }

  // llama.cpp serves its one model under any name. One model is enough to try High-Precision too.
  const name = environment.MODEL_NAME?.trim() || 'default';
  const defaults = { MODEL_NAME: name, PRECISE_MODEL_URL: url, PRECISE_MODEL_NAME: name };
  const settings = readSettings(ModelSettings, environment, defaults);
  const { host } = new URL(settings.MODEL_URL);
  const description = `the hosted model "${name}" at ${host}, and "${settings.PRECISE_MODEL_NAME}" for High-Precision`;
  return { model: createHostedStudyModel(settings), description };
}

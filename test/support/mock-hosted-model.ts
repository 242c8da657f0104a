import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import { createHostedStudyModel } from '../../server/src/model/hosted-study-model';
import { ModelSettings } from '../../server/src/model/model-settings';
import type { LessonRequest, TaughtLesson } from '../../server/src/model/study-model';
import { startMockModelServer } from './mock-model-server';

/** The production adapter on a mock server that lasts for one test. */
export async function hostedModelOnMock(settings = {}) {
  const server = await startMockModelServer();
  onTestFinished(() => server.close());
  return { server, model: createHostedStudyModel(ModelSettings.parse({ ...server.env, ...settings })) };
}

export const call = { highPrecision: false, signal: new AbortController().signal };

export function aLessonRequest(changes: Partial<LessonRequest> = {}): LessonRequest {
  return {
    pageText: '',
    note: 'Solve 2x + 3 = 11',
    problem: null,
    figures: [],
    alreadyTried: [],
    mode: 'explain',
    level: 'standard',
    language: 'en',
    ...changes,
  };
}

export function aTaughtLesson(changes: Partial<TaughtLesson> = {}): TaughtLesson {
  return {
    material: 'Solve 2x + 3 = 11',
    bodyMarkdown: 'Undo each step.',
    answerMarkdown: '$x = 4$',
    level: 'standard',
    language: 'en',
    ...changes,
  };
}

export function aJpeg(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}

import { z } from 'zod';
import { Level, Mode } from './explanations';
import { Id, learnerText } from './fields';
import { Language } from './languages';
import { TEXT_LIMITS } from './limits';

/** `id` becomes the explanation's. Left out, `language` is the learner's interface language. */
const AnyRun = z.object({ id: Id, language: Language.optional() });

/** The plan's own limits on text and photos are judged by the server, which names the one that was passed. */
export const CaptureRun = AnyRun.extend({
  captureId: Id,
  imageCount: z.int().min(0).default(0),
  typedText: learnerText(TEXT_LIMITS.editedText).default(''),
  level: Level,
  highPrecision: z.boolean().default(false),
  mode: Mode.default('explain'),
}).refine((run) => run.imageCount > 0 || run.typedText !== '', 'Add a photo or type a question');
export type CaptureRun = z.infer<typeof CaptureRun>;

export const AnotherAngleRun = AnyRun.extend({ parentExplanationId: Id });
export type AnotherAngleRun = z.infer<typeof AnotherAngleRun>;

export const EditedTextRun = AnyRun.extend({
  sourceExplanationId: Id,
  editedText: learnerText(TEXT_LIMITS.editedText).min(1),
});
export type EditedTextRun = z.infer<typeof EditedTextRun>;

export const OtherProblemRun = AnyRun.extend({ sourceExplanationId: Id, problemIndex: z.int().min(0) });
export type OtherProblemRun = z.infer<typeof OtherProblemRun>;

/** Takes the place of a failed run. */
export const RetryRun = AnyRun.extend({ failedExplanationId: Id });
export type RetryRun = z.infer<typeof RetryRun>;

/** The five ways to start a run. Each costs one. */
export const RunRequest = z.union([CaptureRun, AnotherAngleRun, EditedTextRun, OtherProblemRun, RetryRun]);
export type RunRequest = z.infer<typeof RunRequest>;
